import type { Language } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { sendersOf } from './senders.ts';

export interface Recipient {
  email?: string | null;
  phone?: string | null;
}

interface Message {
  language: Language;
  title: string;
  body: string;
  awaited?: boolean;
}

const SENDER_NAME = { ko: '한정', en: 'Hanjeong' };

function channelTo(ctx: Context, { email, phone }: Recipient) {
  const { sms, mail } = sendersOf(ctx);
  if (phone && sms) return { name: 'sms', to: phone, send: sms };
  return email && mail ? { name: 'mail', to: email, send: mail } : undefined;
}

export const canReach = (ctx: Context, recipient: Recipient): boolean =>
  channelTo(ctx, recipient) !== undefined;

/** Sends by SMS if it can, else by mail, and says whether the message was accepted. Never call it in a transaction. */
export async function sendMessage(
  ctx: Context,
  recipient: Recipient,
  { language, title, body, awaited }: Message,
): Promise<boolean> {
  const channel = channelTo(ctx, recipient);
  if (!channel) return false;
  try {
    await channel.send({
      to: channel.to,
      subject: `[${SENDER_NAME[language]}] ${title}`,
      text: body,
      awaited,
    });
    return true;
  } catch (error) {
    // A sender's own words may quote the address or the message, so only its codes are logged.
    const { name, code, responseCode, cause } = error as Error & {
      code?: string;
      responseCode?: number;
      cause?: { code?: string };
    };
    ctx.log.warn(
      { channel: channel.name, reason: cause?.code ?? code ?? name, responseCode },
      'a message was not sent',
    );
    return false;
  }
}
