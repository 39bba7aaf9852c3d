import type { StaffRole } from '@hanjeong/rules';
import { sql } from 'kysely';
import { inTransaction, type Context } from '../platform/context.ts';
import { Refusal } from '../platform/refusal.ts';
import { lockAccount } from './hold-account.ts';
import { readUser } from './read-user.ts';

export function setRoles(ctx: Context, userId: string, roles: StaffRole[]) {
  return inTransaction(ctx, async (ctx) => {
    // Two admins who remove each other at once must not both succeed.
    await sql`select pg_advisory_xact_lock(hashtext('staff roles'))`.execute(ctx.db);
    const before = await readUser(ctx, userId);
    await lockAccount(ctx, userId);
    const after = { ...before, roles: [...new Set(roles)] };
    await ctx.db.updateTable('users').set({ roles: after.roles }).where('id', '=', userId).execute();
    if (before.roles.includes('admin')) {
      const { rows } =
        await sql`select from users where roles <> '{}' and 'admin' = any(roles) limit 1`.execute(ctx.db);
      if (rows.length === 0) throw new Refusal('last_admin');
    }
    return after;
  });
}
