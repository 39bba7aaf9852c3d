import type { Category } from '@hanjeong/rules';

declare module '../platform/database/tables.ts' {
  interface Tables {
    /** A product's best prices over all sizes, at most one sweep old. Archived products have no row. */
    productListings: {
      productId: string;
      category: Category;
      brandId: string;
      lowestAsk: number | null;
      fastAsk: number | null;
      highestBid: number | null;
    };
    staleListings: { productId: string };
  }
}
