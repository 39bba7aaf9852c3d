import type { ListingCard } from '@hanjeong/contract';
import { isSameModel, nameIn } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { found } from '../platform/refusal.ts';
import { listingCard } from '../shop/index.ts';

const NEIGHBOURS_EACH_WAY = 24;
const RAIL_LENGTH = 12;
const FROM_SAME_BRAND = 6;
/** One brand can be nearly all of a category, so the look for others stops after so many products. */
const POPULAR_CANDIDATES = 1000;

const SORT_NAME = sql`coalesce(products.name_en, products.name_ko) collate "C"`;

/** The brand's products whose names sort next to this one's, which costs the same however large the brand is. */
async function neighboursOf(ctx: Context, product: ListingCard): Promise<ListingCard[]> {
  const side = (comparison: '<' | '>', order: 'desc' | 'asc') =>
    ctx.db
      .selectFrom('products')
      .select('id')
      .where('brandId', '=', product.brandId)
      .where('category', '=', product.category)
      .where('archivedAt', 'is', null)
      .where(
        sql<boolean>`(${SORT_NAME}, id) ${sql.raw(comparison)} (${nameIn('en', product)}, ${product.id})`,
      )
      .orderBy(SORT_NAME, order)
      .orderBy('id', order)
      .limit(NEIGHBOURS_EACH_WAY);
  const { rows } = await sql<{ card: ListingCard }>`
    select ${listingCard('near.id')} card
    from (${side('<', 'desc')} union all ${side('>', 'asc')}) near
    join product_listings on product_id = near.id
    order by popularity desc, product_id desc`.execute(ctx.db);
  return rows.map(({ card }) => card);
}

async function popularFromOtherBrands(
  ctx: Context,
  { category, brandId }: ListingCard,
): Promise<ListingCard[]> {
  const candidates = ctx.db
    .selectFrom('productListings')
    .select(['productId', 'brandId', 'popularity'])
    .where('category', '=', category)
    .orderBy('popularity', 'desc')
    .orderBy('productId', 'desc')
    .limit(POPULAR_CANDIDATES);
  const rows = await ctx.db
    .selectFrom(candidates.as('candidate'))
    .select(listingCard('candidate.productId').as('card'))
    .where('brandId', '!=', brandId)
    .orderBy('popularity', 'desc')
    .orderBy('productId', 'desc')
    .limit(RAIL_LENGTH)
    .execute();
  return rows.map(({ card }) => card);
}

const modelOf = (card: ListingCard) => ({
  name: nameIn('en', card),
  brandName: `${card.brand.nameEn ?? ''} ${card.brand.nameKo ?? ''}`,
  modelNumber: card.modelNumber,
});

export async function readRelated(ctx: Context, productId: string) {
  const { product } = found(
    await ctx.db
      .selectFrom('products')
      .select(listingCard('products.id').as('product'))
      .where('id', '=', productId)
      .executeTakeFirst(),
  );
  const [neighbours, others] = await Promise.all([
    neighboursOf(ctx, product),
    popularFromOtherBrands(ctx, product),
  ]);
  const colourways = neighbours.filter((card) => isSameModel(modelOf(product), modelOf(card)));
  const sameBrand = neighbours.filter((card) => !colourways.includes(card));
  return {
    colourways: colourways.slice(0, RAIL_LENGTH),
    related: [...sameBrand.slice(0, FROM_SAME_BRAND), ...others, ...sameBrand.slice(FROM_SAME_BRAND)].slice(
      0,
      RAIL_LENGTH,
    ),
  };
}
