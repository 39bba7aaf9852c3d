import type { Generated } from 'kysely';

declare module '../platform/database/tables.ts' {
  interface Tables {
    /** The quotes of one size of one product. The row appears with that size's first order. */
    books: {
      id: Generated<number>;
      productId: string;
      size: string;
      lowestAsk: number | null;
      fastAsk: number | null;
      highestBid: number | null;
      lastSale: number | null;
      version: Generated<number>;
    };
  }
}
