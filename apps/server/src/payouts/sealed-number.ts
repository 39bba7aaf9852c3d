import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { Context } from '../platform/context.ts';

const CIPHER = 'aes-256-gcm';
const KEY_PURPOSE = 'payout accounts';

/** The owner's id is authenticated with the number, so a copy in another member's row does not open. */
export function sealNumber(ctx: Context, ownerId: string, accountNumber: string): string {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, ctx.keyFor(KEY_PURPOSE), nonce).setAAD(Buffer.from(ownerId));
  const sealed = Buffer.concat([cipher.update(accountNumber), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString('base64url')).join('.');
}

export function unsealNumber(ctx: Context, ownerId: string, sealedNumber: string): string {
  const [nonce, tag, sealed] = sealedNumber.split('.').map((part) => Buffer.from(part, 'base64url')) as [
    Buffer,
    Buffer,
    Buffer,
  ];
  const decipher = createDecipheriv(CIPHER, ctx.keyFor(KEY_PURPOSE), nonce)
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(tag);
  return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
}
