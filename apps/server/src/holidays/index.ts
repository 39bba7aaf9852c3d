import { Day } from '@hanjeong/contract';
import { addDays, fastDeliveryDates, kstDay } from '@hanjeong/rules';
import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { decodeCursor, toPage } from '../platform/paging.ts';
import { readHolidays, seedHolidays } from './holiday-table.ts';

export { readHolidays } from './holiday-table.ts';

const WARNING_DAYS = 90;

export const holidaysModule: ServerModule = {
  start: seedHolidays,
  routes: [
    route('GET /fast-delivery', async ({ ctx }) =>
      fastDeliveryDates(ctx.clock.now(), await readHolidays(ctx)),
    ),
    route('GET /staff/holidays', async ({ ctx, query: { limit, cursor } }) => {
      const today = kstDay(ctx.clock.now());
      const table = ctx.db.selectFrom('holidays').select(['day as id', 'name']);
      const rows = await table
        .where('day', '>', decodeCursor(cursor, Day) ?? addDays(today, -1))
        .orderBy('day')
        .limit(limit + 1)
        .execute();
      const lastDay = (await table.orderBy('day', 'desc').limit(1).executeTakeFirst())?.id ?? null;
      return {
        ...toPage(rows, limit, ({ id }) => id),
        lastDay,
        runningOut: (lastDay ?? today) < addDays(today, WARNING_DAYS),
      };
    }),
    route('PUT /staff/holidays/:day', ({ ctx, params, body }) =>
      ctx.db
        .insertInto('holidays')
        .values({ ...params, ...body })
        .onConflict((conflict) => conflict.column('day').doUpdateSet(body))
        .execute(),
    ),
    route('DELETE /staff/holidays/:day', ({ ctx, params }) =>
      ctx.db.deleteFrom('holidays').where('day', '=', params.day).execute(),
    ),
  ],
};
