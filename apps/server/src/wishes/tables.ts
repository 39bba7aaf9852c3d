declare module '../platform/database/tables.ts' {
  interface Tables {
    /** A null size wishes for the product in any size. */
    wishes: {
      id: string;
      userId: string;
      productId: string;
      size: string | null;
      targetPrice: number | null;
      targetReachedAt: Date | null;
      createdAt: Date;
    };
  }
}

export {};
