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

const matches = (q: string) => sql<boolean>`/* replan */ (
  nickname_key ^@ ${nicknameKey(q)} or email ^@ ${q.toLowerCase()}
  or phone = ${mobileNumber(q)} or id = ${Id.safeParse(q).data ?? null})`;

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
