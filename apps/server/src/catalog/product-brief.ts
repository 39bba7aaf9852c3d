import type { ProductBrief } from '@hanjeong/contract';
import { sql } from 'kysely';

/** The arguments of `json_build_object` for a ProductBrief, over `products brief` and `brands maker`. */
export const BRIEF_FIELDS = sql`
    'id', brief.id, 'name', coalesce(brief.name_ko, brief.name_en), 'nameKo', brief.name_ko, 'nameEn', brief.name_en,
    'brand', json_build_object(
      'id', maker.id, 'name', coalesce(maker.name_ko, maker.name_en), 'nameKo', maker.name_ko, 'nameEn', maker.name_en),
    'category', brief.category, 'modelNumber', brief.model_numbers[1],
    'imageUrl', coalesce(brief.image_urls[1], '/drawings/' || brief.category)`;

/** Selects the ProductBrief of the product whose id is in `column`, such as `trades.productId`. */
export const productBrief = (column: string) => sql<ProductBrief>`(
  select json_build_object(${BRIEF_FIELDS})
  from products brief join brands maker on maker.id = brief.brand_id
  where brief.id = ${sql.ref(column)})`;
