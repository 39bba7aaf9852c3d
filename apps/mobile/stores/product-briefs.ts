import type { ProductBrief } from '@hanjeong/contract';

const KEPT = 20;
const briefs = new Map<string, ProductBrief>();

/** Call before opening a product, so that its photo and name show while the rest loads. */
export function rememberBrief(brief: ProductBrief): void {
  briefs.delete(brief.id);
  briefs.set(brief.id, brief);
  const [oldest] = briefs.keys();
  if (oldest && briefs.size > KEPT) briefs.delete(oldest);
}

export const recallBrief = (productId: string): ProductBrief | undefined => briefs.get(productId);
