import type { ServerModule } from '../platform/module.ts';

export { addProducts, type NewProduct } from './add-products.ts';
export { brandNamed } from './brand-book.ts';
export { findByModelNumber } from './find-by-model-number.ts';
export { BRIEF_FIELDS, productBrief } from './product-brief.ts';

export const catalogModule: ServerModule = {};
