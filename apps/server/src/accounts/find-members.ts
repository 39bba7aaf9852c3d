import { Id } from '@hanjeong/contract';
import { mobileNumber } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from '../platform/context.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { nicknameKey } from './create-user.ts';
import { selectUsers } from './read-user.ts';

interface Search {
  q?: string;
  staffOnly?: boolean;
  limit: number;
  cursor?: string;
}

/** Of each kind. A whole nickname or email comes before all that start with it, so it is always among them. */
const MOST_MATCHES = 500;

const startingWith = (column: string, prefix: string) => sql`(
  select id from users where ${sql.ref(column)} ^@ ${prefix} order by ${sql.ref(column)} using ~<~ limit ${sql.lit(MOST_MATCHES)})`;

const matches = (q: string) => sql<boolean>`/* replan */ users.id = any(array(
  ${startingWith('nicknameKey', nicknameKey(q))} union all ${startingWith('email', q.toLowerCase())}
  union all select id from users where phone = ${mobileNumber(q)} or id = ${Id.safeParse(q).data ?? null}))`;

export async function findMembers(ctx: Context, { q, staffOnly, limit, cursor }: Search) {
  const before = decodeCursor(cursor, Id);
  let members = selectUsers(ctx).where('deletedAt', 'is', null);
  if (q) members = members.where(matches(q));
  if (staffOnly) members = members.where(sql<boolean>`roles <> '{}'`);
  if (before) members = members.where('id', '<', before);
  return toPage(
    await members
      .orderBy('id', 'desc')
      .limit(limit + 1)
      .execute(),
    limit,
    ({ id }) => id,
  );
}
