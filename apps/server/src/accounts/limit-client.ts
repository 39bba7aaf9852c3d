import { isIPv6 } from 'node:net';
import { HOUR } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { limitRate } from '../platform/rate-limit.ts';

/** Per hour. They are generous because a mobile carrier puts many phones behind one address. */
const ALLOWED = { guess: 200, 'sign-up': 30, code: 30 };

/** One subscriber holds a whole /64 of IPv6. */
function networkOf(ip: string): string {
  const address = ip.replace(/^::ffff:(?=\d+\.)/, '');
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const skipped = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...skipped, ...tail].slice(0, 4).join(':');
}

/** Counts an attempt against the client's address. A sandbox does not limit its own machine. */
export async function limitClient(
  ctx: Context,
  { ip }: { ip: string },
  attempt: keyof typeof ALLOWED,
): Promise<void> {
  if (ctx.mode !== 'live' && /^(127\.|::1$|::ffff:127\.)/.test(ip)) return;
  await limitRate(ctx, `${attempt} from ${networkOf(ip)}`, ALLOWED[attempt], HOUR);
}
