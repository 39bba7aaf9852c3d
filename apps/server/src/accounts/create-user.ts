import type { Language, StaffRole } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';
import { violates } from '../platform/database/engine.ts';
import { Refusal } from '../platform/refusal.ts';
import { refuseBlockedWords } from '../word-filter/index.ts';
import { hashPassword } from './passwords.ts';

interface NewUser {
  nickname: string;
  email?: string;
  phone?: string;
  password?: string;
  language?: Language;
  roles?: StaffRole[];
  bio?: string;
  photoUrl?: string;
}

export const nicknameKey = (nickname: string): string => nickname.toLowerCase().replace(/\s+/g, ' ');

export async function createUser(ctx: Context, { password, ...user }: NewUser): Promise<string> {
  await refuseBlockedWords(ctx, user.nickname);
  const id = newId();
  const passwordHash = password && (await hashPassword(password));
  try {
    await ctx.db
      .insertInto('users')
      .values({
        ...user,
        id,
        passwordHash,
        nicknameKey: nicknameKey(user.nickname),
        createdAt: ctx.clock.now(),
      })
      .execute();
  } catch (error) {
    if (violates(error, 'email_unique')) throw new Refusal('email_taken');
    if (violates(error, 'nickname_unique')) throw new Refusal('nickname_taken');
    throw error;
  }
  return id;
}
