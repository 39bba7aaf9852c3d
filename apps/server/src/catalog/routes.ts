import { route } from '../platform/http/route.ts';
import { brandImporter } from './import/import-brands.ts';
import { productImporter } from './import/import-products.ts';
import { importUpload } from './table-file/import-upload.ts';
import { listAliases, removeAlias, saveAlias } from './upkeep/aliases.ts';
import { exportBrands, exportProducts } from './upkeep/export-catalog.ts';
import { listBrandsForStaff, listProductsForStaff } from './upkeep/list-for-staff.ts';
import { saveBrand, setBrandArchived } from './upkeep/save-brand.ts';
import { saveProduct, setProductArchived } from './upkeep/save-product.ts';

export const catalogRoutes = [
  route('GET /staff/products', ({ ctx, query }) => listProductsForStaff(ctx, query)),
  route('POST /staff/products', ({ ctx, user, body }) => saveProduct(ctx, user.id, body)),
  route('PUT /staff/products/:id', ({ ctx, user, params, body }) =>
    saveProduct(ctx, user.id, body, params.id),
  ),
  route('PUT /staff/products/:id/archived', ({ ctx, params, body }) =>
    setProductArchived(ctx, params.id, body.archived),
  ),
  route('POST /staff/products/import', (call) => importUpload(productImporter, call)),
  route('GET /staff/products/export', ({ ctx }) => exportProducts(ctx)),
  route('GET /staff/brands', ({ ctx, query }) => listBrandsForStaff(ctx, query)),
  route('POST /staff/brands', ({ ctx, user, body }) => saveBrand(ctx, user.id, body)),
  route('PUT /staff/brands/:id', ({ ctx, user, params, body }) => saveBrand(ctx, user.id, body, params.id)),
  route('PUT /staff/brands/:id/archived', ({ ctx, params, body }) =>
    setBrandArchived(ctx, params.id, body.archived),
  ),
  route('POST /staff/brands/import', (call) => importUpload(brandImporter, call)),
  route('GET /staff/brands/export', ({ ctx }) => exportBrands(ctx)),
  route('GET /staff/aliases', ({ ctx, query }) => listAliases(ctx, query)),
  route('POST /staff/aliases', ({ ctx, body }) => saveAlias(ctx, body.words)),
  route('PUT /staff/aliases/:id', ({ ctx, params, body }) => saveAlias(ctx, body.words, params.id)),
  route('DELETE /staff/aliases/:id', ({ ctx, params }) => removeAlias(ctx, params.id)),
];
