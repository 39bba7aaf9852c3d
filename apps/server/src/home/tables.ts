declare module '../platform/database/tables.ts' {
  interface Tables {
    priceMoves: { productId: string; changePercent: number; sales: number };
  }
}

export {};
