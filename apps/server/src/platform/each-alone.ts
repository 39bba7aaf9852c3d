import type { Context } from './context.ts';

/** Works through a sweep's rows in turn. One that fails is logged and left for the next run, and holds up no other. */
export async function eachAlone<Row>(
  ctx: Context,
  rows: Iterable<Row>,
  failure: string,
  work: (row: Row) => Promise<unknown>,
): Promise<void> {
  for (const row of rows) await work(row).catch((err: unknown) => ctx.log.error({ err, row }, failure));
}
