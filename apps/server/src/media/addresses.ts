import { Id } from '@hanjeong/contract';
import { HOUR } from '@hanjeong/rules';
import type { Context } from '../platform/context.ts';
import { sign } from '../platform/secrets.ts';

const PREFIX = '/media/';

export const photoUrl = (id: string): string => PREFIX + id;

export const photoIdOf = (url: string): string | undefined =>
  url.startsWith(PREFIX) ? Id.safeParse(url.slice(PREFIX.length)).data : undefined;

/** The end of a v7 id is random, so it spreads files evenly over folders. */
export const fileName = (id: string, width?: number): string =>
  `${id.slice(-2)}/${id}${width ? `-${width}` : ''}.webp`;

export const signatureOf = (ctx: Context, id: string, expires: number): string =>
  sign(ctx.keyFor('photo links'), `${id}:${expires}`);

/** A link to a private photo that works for 30 to 60 minutes. It stays the same for half an hour, so that it caches. */
export function signedPhotoUrl(ctx: Context, url: string): string {
  const period = HOUR / 2;
  const expires = (Math.floor(ctx.clock.now().getTime() / period) + 2) * period;
  return `${url}?expires=${expires}&signature=${signatureOf(ctx, url.slice(PREFIX.length), expires)}`;
}
