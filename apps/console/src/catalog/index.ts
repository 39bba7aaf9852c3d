import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { Aliases } from './aliases.tsx';
import { Brands } from './brands.tsx';
import { CatalogImport } from './catalog-import.tsx';
import { Demand } from './demand.tsx';
import { Products } from './products.tsx';

const roles = ['editor'] as const;

export const catalogPages: ConsolePage[] = [
  { path: '/products', title: say('상품', 'Products'), roles, Component: Products },
  { path: '/brands', title: say('브랜드', 'Brands'), roles, Component: Brands },
  {
    path: '/catalog-import',
    title: say('카탈로그 가져오기', 'Catalog import'),
    roles,
    Component: CatalogImport,
  },
  { path: '/aliases', title: say('검색 별칭', 'Search aliases'), roles, Component: Aliases },
  { path: '/demand', title: say('없는 상품', 'Missing products'), roles, Component: Demand },
];
