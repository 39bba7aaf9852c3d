import { after } from '@hanjeong/rules';
import { sql } from 'kysely';
import type { Context } from './context.ts';
import { digest } from './secrets.ts';
import { Refusal } from './refusal.ts';

/**
 * Counts an attempt, across all processes, and refuses once there were `max` in the window.
 * Call it outside a transaction when a failed attempt must count too.
 */
export async function limitRate(ctx: Context, subject: string, max: number, windowMs: number): Promise<void> {
  const now = ctx.clock.now();
  const windowIsOver = sql`rate_limits.resets_at <= ${now}`;
  const { attempts, resetsAt } = await ctx.db
    .insertInto('rateLimits')
    // The subject may be an email or a phone number, which must not outlive its account.
    .values({ subject: digest(subject), attempts: 1, resetsAt: after(now, windowMs) })
    .onConflict((conflict) =>
      conflict.column('subject').doUpdateSet({
        attempts: sql`case when ${windowIsOver} then 1 else rate_limits.attempts + 1 end`,
        resetsAt: sql`case when ${windowIsOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['attempts', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (attempts > max) {
    throw new Refusal('rate_limited', {
      retryAfterSeconds: Math.ceil((resetsAt.getTime() - now.getTime()) / 1000),
    });
  }
}

export async function clearRateLimit(ctx: Context, subject: string): Promise<void> {
  await ctx.db.deleteFrom('rateLimits').where('subject', '=', digest(subject)).execute();
}
