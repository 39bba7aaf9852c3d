import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD, type MemberOptions, type MemberRecord } from '@hanjeong/testing';
import { createUser, startSession } from '../accounts/index.ts';
import { addProducts, type NewProduct } from '../catalog/index.ts';
import { equipSandboxMember } from '../operations/index.ts';
import type { Context } from '../platform/context.ts';

export async function makeMember(
  ctx: Context,
  { bare, withPassword, roles, ...chosen }: MemberOptions = {},
): Promise<MemberRecord> {
  const tag = randomUUID().slice(0, 8);
  const nickname = chosen.nickname ?? `user-${tag}`;
  const email = `${tag}@test.example`;
  const id = await createUser(ctx, {
    nickname,
    email,
    roles,
    password: withPassword ? TEST_PASSWORD : undefined,
  });
  if (!bare) await equipSandboxMember(ctx, id);
  return {
    id,
    email,
    nickname,
    tokens: await startSession(ctx, id),
    deviceTokens: await startSession(ctx, id),
  };
}

export async function makeProduct(ctx: Context, chosen: Partial<NewProduct> = {}): Promise<string> {
  const tag = randomUUID().slice(0, 6).toUpperCase();
  const [id] = await addProducts(ctx, [
    {
      brand: { nameKo: '노스필드', nameEn: 'Northfield' },
      nameKo: '노스필드 코트 로우 화이트',
      nameEn: 'Northfield Court Low White',
      modelNumbers: [`NF-${tag}`],
      category: 'sneakers',
      releasePrice: 139_000,
      sizes: ['250', '260', '270', '280'],
      ...chosen,
    },
  ]);
  return id as string;
}
