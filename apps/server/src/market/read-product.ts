import type { LiveQuotes, ProductDetail, Quote } from '@hanjeong/contract';
import { changePercent } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { requote, withBook } from './books.ts';
import { TRUE_SALES } from './last-sales.ts';

type Prices = [lowestAsk: number | null, fastAsk: number | null, highestBid: number | null];
type Sales = [lastSale: number | null, lastSaleAtMs: number | null, previousSale: number | null];
type BookRow = [size: string, version: number, idIfExpired: number | null, ...Prices, sales: Sales];

interface ProductRow extends Omit<
  ProductDetail,
  'name' | 'brand' | 'modelNumber' | 'imageUrl' | 'version' | 'quotes'
> {
  brandNameKo: string | null;
  brandNameEn: string | null;
  books: BookRow[] | null;
}

const SALES = sql`json_build_array(last_sale, round(date_part('epoch', last_sale_at) * 1000), previous_sale)`;

async function selectProduct(ctx: Context, id: string): Promise<ProductRow | undefined> {
  const { rows } = await sql<ProductRow>`
    select products.id, products.name_ko, products.name_en, brand_id, brands.name_ko as brand_name_ko,
      brands.name_en as brand_name_en, category, to_json(model_numbers) as model_numbers, release_price, release_date,
      to_json(image_urls) as image_urls, to_json(sizes) as sizes, facts, products.archived_at is not null as archived,
      (select json_agg(json_build_array(
          size, version + coalesce(unquoted.sales, 0), case when quotes_expire_at <= ${ctx.clock.now()} then books.id end,
          lowest_ask, fast_ask, highest_bid,
          case when unquoted.sales is null then ${SALES} else (select ${SALES} from (${TRUE_SALES}) truth) end))
        from books
        left join (select size, count(*) as sales from unquoted_sales where product_id = ${id} group by size) unquoted
          using (size)
        where product_id = products.id) as books
    from products join brands on brands.id = brand_id where products.id = ${id}`.execute(ctx.db);
  return rows[0];
}

function quoteOf(size: string, book: BookRow | undefined, archived: boolean): Quote {
  const [, , , lowestAsk, fastAsk, highestBid, sales] = book ?? [];
  const [lastSale = null, lastSaleAtMs, previousSale] = sales ?? [];
  const open = (price: number | null = null) => (archived ? null : price);
  return {
    size,
    lowestAsk: open(lowestAsk),
    fastAsk: open(fastAsk),
    highestBid: open(highestBid),
    lastSale,
    lastSaleAt: lastSaleAtMs ? new Date(lastSaleAtMs).toISOString() : null,
    change: lastSale && previousSale ? lastSale - previousSale : null,
    changePercent: lastSale && previousSale ? changePercent(previousSale, lastSale) : null,
  };
}

function present({ brandNameKo, brandNameEn, books, ...product }: ProductRow): ProductDetail {
  const bySize = new Map(books?.map((book) => [book[0], book]));
  const imageUrl = product.imageUrls[0] ?? `/drawings/${product.category}`;
  return {
    ...product,
    name: product.nameKo ?? product.nameEn ?? '',
    brand: {
      id: product.brandId,
      name: brandNameKo ?? brandNameEn ?? '',
      nameKo: brandNameKo,
      nameEn: brandNameEn,
    },
    modelNumber: product.modelNumbers[0] ?? null,
    imageUrl,
    imageUrls: product.imageUrls.length > 0 ? product.imageUrls : [imageUrl],
    // Each book counts its own changes, so that sizes never wait for each other.
    version: books?.reduce((sum, [, version]) => sum + version, 0) ?? 0,
    quotes: product.sizes.map((size) => quoteOf(size, bySize.get(size), product.archived)),
  };
}

/** One statement, unless a quoted order has expired and no sweep has run since. */
export async function readProduct(ctx: Context, id: string): Promise<ProductDetail | undefined> {
  let row = await selectProduct(ctx, id);
  const expired = row?.books?.flatMap(([, , idIfExpired]) => idIfExpired ?? []) ?? [];
  for (const bookId of expired) await withBook(ctx, bookId, (ctx) => requote(ctx, [bookId]));
  if (expired.length > 0) row = await selectProduct(ctx, id);
  return row && present(row);
}

export async function readQuotes(ctx: Context, productId: string): Promise<LiveQuotes | undefined> {
  const product = await readProduct(ctx, productId);
  return product && { productId, version: product.version, quotes: product.quotes };
}
