export const BUYER_FEE = 0;
export const SHIPPING_FEE = 3_000;
export const RETURN_SHIPPING_FEE = 3_000;
export const MIN_SELLER_FEE = 5_000;

/** Rates are in thousandths, which keeps the arithmetic in integers. */
export const SELLER_RATE = 50;
export const STORAGE_SELLER_RATE = 35;
export const CANCELLATION_RATE = 50;

const shareOf = (price: number, rate: number): number => Math.floor((price * rate) / 100_000) * 100;

export const sellerRate = (isStorageSeller: boolean): number =>
  isStorageSeller ? STORAGE_SELLER_RATE : SELLER_RATE;

export const sellerFee = (price: number, rate: number): number =>
  Math.max(MIN_SELLER_FEE, shareOf(price, rate));

export const buyerTotal = (price: number): number => price + BUYER_FEE + SHIPPING_FEE;

export function buyerCancellation(price: number): { fee: number; refund: number } {
  const fee = shareOf(price, CANCELLATION_RATE);
  return { fee, refund: buyerTotal(price) - fee };
}

/** What a sale pays its seller, and what they still owe when the deductions exceed it. */
export function netPayout(sale: { price: number; sellerFee: number; storageFee?: number; owed?: number }): {
  payout: number;
  stillOwed: number;
} {
  const balance = sale.price - sale.sellerFee - (sale.storageFee ?? 0) - (sale.owed ?? 0);
  return { payout: Math.max(0, balance), stillOwed: Math.max(0, -balance) };
}
