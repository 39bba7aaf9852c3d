import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buyerCancellation, netPayout, sellerFee, sellerRate } from './fees.ts';
import { priceProblem } from './prices.ts';

test.each([
  [10_000, 5_000, 5_000, 12_500],
  [101_000, 5_000, 5_000, 99_000],
  [150_000, 7_500, 5_200, 145_500],
  [200_000, 10_000, 7_000, 193_000],
  [100_000_000, 5_000_000, 3_500_000, 95_003_000],
])('fees on a price of %i', (price, standard, storage, refund) => {
  expect(sellerFee(price, sellerRate(false))).toBe(standard);
  expect(sellerFee(price, sellerRate(true))).toBe(storage);
  expect(buyerCancellation(price).refund).toBe(refund);
});

test('a payout is never negative and loses no won', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 100_000 }), fc.nat(200_000), (thousands, owed) => {
      const price = thousands * 1000;
      const fee = sellerFee(price, sellerRate(false));
      const { payout, stillOwed } = netPayout({ price, sellerFee: fee, owed });
      expect(Math.min(payout, stillOwed)).toBe(0);
      expect(payout - stillOwed + fee + owed).toBe(price);
    }),
    { seed: 1 },
  );
});

test.each([
  [9_000, 'too_low'],
  [10_000, null],
  [10_500, 'off_step'],
  [100_000_000, null],
  [100_001_000, 'too_high'],
])('the price %i has the problem %s', (price, problem) => {
  expect(priceProblem(price)).toBe(problem);
});
