import { holidayEndpoints } from './holidays.ts';
import { unitEndpoints } from './units.ts';
import { warehouseEndpoints } from './warehouse.ts';

export { WarehouseUnit } from './warehouse.ts';
export * from './units.ts';

export const storageEndpoints = { ...unitEndpoints, ...warehouseEndpoints, ...holidayEndpoints };
