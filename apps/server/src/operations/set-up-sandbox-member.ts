import { randomUUID } from 'node:crypto';
import { addAddress, createUser } from '../accounts/index.ts';
import { addSandboxCard } from '../payments/index.ts';
import { savePayoutAccount } from '../payouts/index.ts';
import type { Context } from '../platform/context.ts';

/** Gives a user all that trading needs. */
export async function equipSandboxMember(ctx: Context, userId: string): Promise<void> {
  await addAddress(ctx, userId, {
    recipient: '테스트 회원',
    phone: '01000000000',
    postcode: '04524',
    line1: '서울 중구 예시로 1',
    line2: '101호',
  });
  await addSandboxCard(ctx, userId);
  await savePayoutAccount(ctx, userId, {
    bankCode: '004',
    accountNumber: '00000000001234',
    holderName: '테스트 회원',
  });
}

export async function createSandboxMember(ctx: Context): Promise<string> {
  const userId = await createUser(ctx, { nickname: `member-${randomUUID().slice(0, 13)}` });
  await equipSandboxMember(ctx, userId);
  return userId;
}
