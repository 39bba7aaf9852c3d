import { addDays, kstDay, type Holidays } from '@hanjeong/rules';
import { inTransaction, type Context } from '../platform/context.ts';
import { readFact, settleFact } from '../platform/database/store-facts.ts';

const LOOK_BACK_DAYS = 60;

/** The holidays from two months ago onward, which covers every deadline that counts business days. */
export async function readHolidays(ctx: Context): Promise<Holidays> {
  const from = addDays(kstDay(ctx.clock.now()), -LOOK_BACK_DAYS);
  return new Set(
    (await ctx.db.selectFrom('holidays').select('day').where('day', '>=', from).execute()).map(
      ({ day }) => day,
    ),
  );
}

/** Fills a new store's table from the official calendar. From then on it is the staff's. */
export async function seedHolidays(ctx: Context): Promise<void> {
  if (await readFact(ctx, 'holidays')) return;
  const years: Record<string, Record<string, readonly string[]>> = {
    ...(await import('@hyunbinseo/holidays-kr/all')),
  };
  const rows = Object.values(years).flatMap((year) =>
    Object.entries(year).map(([day, names]) => ({ day, name: names.join(', ') })),
  );
  await inTransaction(ctx, async (ctx) => {
    await ctx.db
      .insertInto('holidays')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await settleFact(ctx, 'holidays', 'seeded');
  });
}
