import type { StorageUnit } from '@hanjeong/contract';
import { netPayout, sellerFee, STORAGE_SELLER_RATE } from '@hanjeong/rules';

/** Units of one product and size, which get one price. */
export interface PriceGroup {
  key: string;
  first: StorageUnit;
  units: StorageUnit[];
}

export function groupUnits(units: StorageUnit[]): PriceGroup[] {
  const groups = new Map<string, PriceGroup>();
  for (const unit of units) {
    const key = `${unit.productId}/${unit.size}`;
    const group = groups.get(key) ?? { key, first: unit, units: [] };
    group.units.push(unit);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** What these units would pay if each sold today at its price. */
export function previewPayout(sales: { unit: StorageUnit; price: number }[]) {
  const total = { price: 0, sellerFee: 0, storageFee: 0 };
  for (const { unit, price } of sales) {
    total.price += price;
    total.sellerFee += sellerFee(price, STORAGE_SELLER_RATE);
    total.storageFee += unit.accruedFee;
  }
  return { ...total, payout: netPayout(total).payout };
}
