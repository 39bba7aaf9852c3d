import type { ProductDetail, Quote } from '@hanjeong/contract';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { createDeviceStore, whenHydrated } from './device-store';

export type ProductFacts = Omit<ProductDetail, 'version' | 'quotes'>;

export interface KnownProduct {
  facts: ProductFacts;
  quotes: Quote[];
  /** Null until the server has confirmed the quotes in this run of the app. */
  version: number | null;
  /** When the quotes were last known to be right, by the server's clock. */
  confirmedAt: number;
}

/** About 5 kB each, well inside Android's limit for one stored entry. */
const KEPT = 40;

export const useKnownProducts = create<Record<string, KnownProduct | undefined>>(() => ({}));

/** Apart from the store above, so that a busy product does not write to the device on every change. */
export const useSavedProducts = createDeviceStore<{ products: KnownProduct[] }>({
  name: 'cached-prices',
  belongsTo: 'device',
  initial: { products: [] },
});

useSavedProducts.persist.onFinishHydration(({ products }) =>
  useKnownProducts.setState(
    (known) => ({
      ...Object.fromEntries(products.map((product) => [product.facts.id, { ...product, version: null }])),
      ...known,
    }),
    true,
  ),
);

/** Parts that did not change keep their identity, so only what shows a changed price renders again. */
export function updateProduct(product: KnownProduct): void {
  const { id } = product.facts;
  useKnownProducts.setState((known) => ({ [id]: replaceEqualDeep(known[id], product) }));
}

/** Writes the most recently confirmed products to the device, and forgets the rest. */
export async function saveProducts(): Promise<void> {
  await whenHydrated(useSavedProducts);
  const products = Object.values(useKnownProducts.getState())
    .filter((product) => product !== undefined)
    .sort((one, other) => other.confirmedAt - one.confirmedAt)
    .slice(0, KEPT);
  useKnownProducts.setState(Object.fromEntries(products.map((product) => [product.facts.id, product])), true);
  await useSavedProducts.setState({ products });
}

const NO_QUOTES: Quote[] = [];

export const useQuotes = (productId: string): Quote[] =>
  useKnownProducts((known) => known[productId]?.quotes ?? NO_QUOTES);

export const useQuote = (productId: string, size: string): Quote | undefined =>
  useKnownProducts((known) => known[productId]?.quotes.find((quote) => quote.size === size));

export const useVersion = (productId: string): number | null =>
  useKnownProducts((known) => known[productId]?.version ?? null);

/** The latest sale of one size, or of any. */
export const useLastSale = (productId: string, size: string | undefined): Quote | undefined =>
  useKnownProducts((known) =>
    known[productId]?.quotes
      .filter((quote) => quote.lastSaleAt !== null && (size === undefined || quote.size === size))
      .sort((one, other) => Date.parse(other.lastSaleAt ?? '') - Date.parse(one.lastSaleAt ?? ''))
      .at(0),
  );
