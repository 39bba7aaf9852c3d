import { sql, type Expression } from 'kysely';
import type { Context } from '../platform/context.ts';
import { asJson } from '../platform/database/tables.ts';
import type { Account } from './tables.ts';

export interface Posting {
  /** Names the business event, such as `charge:<trade id>`. Posting one twice throws. */
  key: string;
  refId: string;
  /** Debits are positive and credits negative. */
  lines: Partial<Record<Account, number>>;
}

function entriesOf({ key, refId, lines }: Posting) {
  const entries = Object.entries(lines)
    .filter(([, amount]) => amount !== 0)
    .map(([account, amount]) => ({ key, account, amount, ref_id: refId }));
  if (entries.reduce((sum, { amount }) => sum + amount, 0) !== 0)
    throw new Error(`Posting ${key} does not balance`);
  return entries;
}

export const entriesJson = (postings: Posting[]): string => asJson(postings.flatMap(entriesOf));

/** The statement that posts `entriesJson`, for a caller that makes it part of a larger one. */
export const postingStatement = (entries: string | Expression<string>, now: Date | Expression<Date>) => sql`
  insert into ledger_entries (key, account, amount, ref_id, posted_at)
  select key, account, amount, ref_id, ${now}
  from json_to_recordset(${entries}) as entry(key text, account text, amount bigint, ref_id uuid)`;

/** Call it in the transaction that changes the state which the money follows. */
export async function postEntries(ctx: Context, postings: Posting | Posting[]): Promise<void> {
  await postingStatement(entriesJson([postings].flat()), ctx.clock.now()).execute(ctx.db);
}
