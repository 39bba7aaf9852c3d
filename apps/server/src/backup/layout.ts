import { join } from 'node:path';
import { sql, type Kysely } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../platform/database/tables.ts';

/** Written last, so a folder without one is not a whole backup. */
export const Manifest = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  migrations: z.array(z.string()),
  rowCounts: z.record(z.string(), z.number()),
  sequences: z.record(z.string(), z.number()),
  files: z.array(z.string().regex(/^\w+\/[\w-]+\.\w+$/)),
});
export type Manifest = z.output<typeof Manifest>;

export const manifestPath = (folder: string) => join(folder, 'manifest.json');
export const tablePath = (folder: string, table: string) => join(folder, 'tables', `${table}.jsonl.gz`);
export const mediaPath = (folder: string) => join(folder, 'media');

/** Every table of ours, with the quoted list of its stored columns. */
export async function listTables(db: Kysely<Tables>) {
  const { rows } = await sql<{ name: string; columns: string }>`
    select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}
