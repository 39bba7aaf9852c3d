import type { ReleaseEvent } from '@hanjeong/contract';
import type { Category, DrawType } from '@hanjeong/rules';

export interface Filters {
  mine: boolean;
  collaborations: boolean;
  categories: Category[];
  /** Whole, so that a chosen brand can be named in a week that has none of it. */
  brands: ReleaseEvent['product']['brand'][];
  drawTypes: DrawType[];
}

export const NO_FILTERS: Filters = {
  mine: false,
  collaborations: false,
  categories: [],
  brands: [],
  drawTypes: [],
};

export const isFiltered = ({ mine, collaborations, categories, brands, drawTypes }: Filters): boolean =>
  mine || collaborations || categories.length + brands.length + drawTypes.length > 0;

const allows = (chosen: string[], value: string) => chosen.length === 0 || chosen.includes(value);

export function applyFilters(releases: ReleaseEvent[], filters: Filters): ReleaseEvent[] {
  const brandIds = filters.brands.map(({ id }) => id);
  return releases.filter(
    ({ alert, collaboration, product, drawType }) =>
      (alert || !filters.mine) &&
      (collaboration || !filters.collaborations) &&
      allows(filters.categories, product.category) &&
      allows(brandIds, product.brand.id) &&
      allows(filters.drawTypes, drawType),
  );
}
