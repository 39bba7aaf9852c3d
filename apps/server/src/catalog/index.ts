import type { ServerModule } from '../platform/module.ts';

export { addProducts, type NewProduct } from './add-products.ts';
export { productBrief } from './product-brief.ts';

export const catalogModule: ServerModule = {};
