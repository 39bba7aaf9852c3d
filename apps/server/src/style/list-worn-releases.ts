import type { Photo, ProductBrief } from '@hanjeong/contract';
import { addDays, kstDay, weekStartOf } from '@hanjeong/rules';
import { sql } from 'kysely';
import { productBrief } from '../catalog/index.ts';
import type { Context } from '../platform/context.ts';
import { notBlocked, type ViewerId } from './visibility.ts';

const RAIL_LENGTH = 12;

export async function listWornReleases({ db, clock }: Context, viewerId: ViewerId) {
  const monday = weekStartOf(kstDay(clock.now()));
  const { rows } = await sql<{ product: ProductBrief; photo: Photo }>`
    select ${productBrief('released.productId')} as product, latest.photo
    from (
      select distinct product_id from release_events
      where day between ${monday} and ${addDays(monday, 6)} and status = 'published'
    ) released, lateral (
      select posts.seq, posts.photos -> coalesce((tag.pin ->> 'photo')::int, 0) as photo
      from post_tags tag join posts on posts.seq = tag.post_seq
      where tag.product_id = released.product_id and not posts.hidden and ${notBlocked(viewerId, 'posts.authorId')}
      order by tag.post_seq desc limit 1
    ) latest
    order by latest.seq desc limit ${RAIL_LENGTH}`.execute(db);
  return rows;
}
