import { HOUR } from '@hanjeong/rules';
import { sql } from 'kysely';
import { holdAccount } from '../accounts/index.ts';
import type { Context } from '../platform/context.ts';
import { limitRate } from '../platform/rate-limit.ts';
import { Refusal } from '../platform/refusal.ts';

const PER_HOUR = { post: 30, edit: 120, comment: 120, like: 1_000, follow: 300, report: 30 };

export const limitActivity = (ctx: Context, userId: string, activity: keyof typeof PER_HOUR) =>
  limitRate(ctx, `style ${activity}:${userId}`, PER_HOUR[activity], HOUR);

/** Lets a member act, and keeps a suspension or a deletion waiting until the caller's transaction ends. */
export async function admit(
  ctx: Context,
  userId: string,
  activity: keyof typeof PER_HOUR,
  acceptsTerms = false,
) {
  await holdAccount(ctx, userId);
  const { suspended, termsAcceptedAt } = await ctx.db
    .insertInto('styleMembers')
    .values({ userId, termsAcceptedAt: acceptsTerms ? ctx.clock.now() : null })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({
        termsAcceptedAt: sql`coalesce(style_members.terms_accepted_at, excluded.terms_accepted_at)`,
      }),
    )
    .returning(['suspended', 'termsAcceptedAt'])
    .executeTakeFirstOrThrow();
  if (suspended) throw new Refusal('style_suspended');
  if (activity === 'post' && !termsAcceptedAt) throw new Refusal('style_terms_needed');
  await limitActivity(ctx, userId, activity);
}

export async function readStanding({ db }: Context, userId: string) {
  const member = await db
    .selectFrom('styleMembers')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return { termsAccepted: Boolean(member?.termsAcceptedAt), suspended: member?.suspended ?? false };
}
