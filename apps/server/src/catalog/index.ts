import type { ServerModule } from '../platform/module.ts';
import { brandImporter } from './import/import-brands.ts';
import { productImporter } from './import/import-products.ts';
import { catalogRoutes } from './routes.ts';
import { addImportCommand } from './table-file/import-command.ts';
import { addStarterAliases } from './upkeep/aliases.ts';

export { addProducts, type NewProduct } from './add-products.ts';
export { findByModelNumber } from './find-by-model-number.ts';
export { PRODUCT_FIELDS, readProductRow } from './import/product-fields.ts';
export { productBrief } from './product-brief.ts';
export { FACT_FIELDS, productFacts } from './product-facts.ts';
export { findProducts } from './product-finder.ts';
export { loadAliases } from './search/aliases.ts';
export { readAsTyped, readQuery, type QueryReading } from './search/read-query.ts';
export { closeness, type Terms } from './search/terms.ts';
export { compact, initialsOf, spellingOf } from './search/words.ts';
export { choiceReader, quoted, readMoment, readText, RowProblem } from './table-file/cells.ts';
export { importUpload } from './table-file/import-upload.ts';
export type { Cells, FieldSpec } from './table-file/read-table.ts';
export { runImport, type Importer, type ImportJob } from './table-file/run-import.ts';
export { catalogMemo, catalogVersion, lockCatalog } from './version.ts';
export { addImportCommand, productImporter };

export const catalogModule: ServerModule = {
  routes: catalogRoutes,
  start: addStarterAliases,
  commands(commandLine) {
    addImportCommand(commandLine, 'products', productImporter);
    addImportCommand(commandLine, 'brands', brandImporter);
  },
};
