import { SECOND } from '@hanjeong/rules';
import { perServer, type Context } from '../platform/context.ts';
import { siteOf } from '../platform/site.ts';

export interface Outgoing {
  to: string;
  subject: string;
  text: string;
  /** Someone is waiting to read it, as with a code. */
  awaited?: boolean;
}

/** Rejects unless the message was accepted for delivery. */
type Sender = (message: Outgoing) => Promise<unknown>;

/** Shorter than the app waits for an answer. */
const TIMEOUT = 8 * SECOND;

function smtpSender(ctx: Context, url: string): Sender {
  const from = ctx.settings.MAIL_FROM ?? `Hanjeong <no-reply@${new URL(siteOf(ctx).publicUrl).hostname}>`;
  const transport = import('nodemailer').then(({ createTransport }) =>
    createTransport({ url, connectionTimeout: TIMEOUT, greetingTimeout: TIMEOUT, socketTimeout: TIMEOUT }),
  );
  // As an object, the address is never parsed as a list.
  return async ({ to, subject, text }) =>
    (await transport).sendMail({ from, to: { name: '', address: to }, subject, text });
}

function httpSender(url: string, token?: string): Sender {
  return async ({ to, subject, text }) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify({ to, text: `${subject}\n${text}` }),
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT),
    });
    await response.body?.cancel();
    if (!response.ok) throw Object.assign(new Error('SMS refused'), { responseCode: response.status });
  };
}

/** Codes are warnings, so that they show at the demo's log level. */
function logSender({ log }: Context, channel: string): Sender {
  return ({ to, subject, text, awaited }) =>
    Promise.resolve(log[awaited ? 'warn' : 'info']({ channel, to }, `${subject}: ${text}`));
}

/** Outside live mode, a channel with no sender configured writes to the log. In live mode it is missing. */
export const sendersOf = perServer((ctx): Record<'mail' | 'sms', Sender | undefined> => {
  const { SMTP_URL, SMS_URL, SMS_TOKEN } = ctx.settings;
  const fallback = (channel: string) => (ctx.mode === 'live' ? undefined : logSender(ctx, channel));
  return {
    mail: SMTP_URL ? smtpSender(ctx, SMTP_URL) : fallback('mail'),
    sms: SMS_URL ? httpSender(SMS_URL, SMS_TOKEN) : fallback('sms'),
  };
});
