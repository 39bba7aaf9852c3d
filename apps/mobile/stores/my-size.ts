import type { Category } from '@hanjeong/rules';
import { createDeviceStore } from './device-store';

export const useMySizes = createDeviceStore<Partial<Record<Category, string>>>({
  name: 'my-sizes',
  belongsTo: 'account',
  initial: {},
});

export const setMySize = (category: Category, size: string | undefined): void =>
  void useMySizes.setState({ [category]: size });

/** The saved size. Given a product's `sizes`, its own label for that size (`W245`, `245(US 6)`), if it has one. */
export function useMySize(category: Category, sizes?: string[]): string | undefined {
  const saved = useMySizes((all) => all[category]);
  if (!saved || !sizes || sizes.includes(saved)) return saved;
  return sizes.find((label) => label.replace(/^W(?=\d)|\s*\(.*/g, '') === saved);
}
