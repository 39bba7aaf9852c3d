import type { Category } from '@hanjeong/rules';

declare module '../platform/database/tables.ts' {
  interface Tables {
    /** A product's best prices over all sizes, at most one sweep old. Archived products have no row. */
    productListings: {
      productId: string;
      category: Category;
      brandId: string;
      shelfId: number;
      releasePrice: number | null;
      releaseDate: string | null;
      lowestAsk: number | null;
      fastAsk: number | null;
      highestBid: number | null;
      /** Only its order has meaning. 0 without a recent trade or wish. */
      popularity: number;
    };
    demand: {
      id: string;
      kind: 'search' | 'request';
      key: string;
      text: string;
      count: number;
      lastAt: Date;
    };
  }
}
