import type { ProductBrief } from '@hanjeong/contract';
import { createDeviceStore } from './device-store';

const KEPT = 10;

/** Newest first. It keeps no prices, which would go stale. */
export const useRecentlyViewed = createDeviceStore<{ products: ProductBrief[] }>({
  name: 'recently-viewed',
  belongsTo: 'account',
  initial: { products: [] },
});

export function rememberViewed({
  id,
  name,
  nameKo,
  nameEn,
  brand,
  category,
  modelNumber,
  imageUrl,
}: ProductBrief): void {
  const brief = { id, name, nameKo, nameEn, brand, category, modelNumber, imageUrl };
  void useRecentlyViewed.setState(({ products }) => ({
    products: [brief, ...products.filter((product) => product.id !== id)].slice(0, KEPT),
  }));
}

export const forgetViewed = (): void => void useRecentlyViewed.setState({ products: [] });
