import { finishCopies, leaseDueCopies, wordNotification, type DueCopy } from '../notifications/index.ts';
import type { Context } from '../platform/context.ts';
import { siteOf } from '../platform/site.ts';
import { canReach, sendMessage } from './send-message.ts';

const AT_ONCE = 10;
const BATCHES_PER_RUN = 100;
/** With a pause that doubles from one minute, the last try comes about eight hours after the first. */
const MAX_ATTEMPTS = 10;

/** Says whether the copy needs no further try. */
async function sendCopy(ctx: Context, copy: DueCopy): Promise<boolean> {
  if (!canReach(ctx, copy)) return true;
  const { language } = copy;
  const { title, body, link } = wordNotification(copy, language);
  if (await sendMessage(ctx, copy, { language, title, body: `${body}\n${siteOf(ctx).publicUrl}/app${link}` }))
    return true;
  if (copy.sendAttempts < MAX_ATTEMPTS) return false;
  ctx.log.warn({ notificationId: copy.id }, 'gave up sending a notification');
  return true;
}

export async function sendUrgentNotifications(ctx: Context): Promise<void> {
  for (let batch = 0; batch < BATCHES_PER_RUN; batch++) {
    const copies = await leaseDueCopies(ctx, AT_ONCE);
    if (copies.length === 0) return;
    const settled = await Promise.all(copies.map((copy) => sendCopy(ctx, copy)));
    const finished = copies.filter((_, index) => settled[index]);
    // The sender seems to be down, so the rest wait for the next run.
    if (finished.length === 0) return;
    await finishCopies(
      ctx,
      finished.map(({ id }) => id),
    );
  }
}
