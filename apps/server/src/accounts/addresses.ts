import { MAX_ADDRESSES } from '@hanjeong/rules';
import { v7 as newId } from 'uuid';
import { inTransaction, type Context } from '../platform/context.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { lockAccount } from './hold-account.ts';

export interface AddressFields {
  recipient: string;
  phone: string;
  postcode: string;
  line1: string;
  line2: string;
}

type AddressInput = AddressFields & { isDefault?: boolean };

const addressesOf = (ctx: Context, userId: string) =>
  ctx.db.selectFrom('addresses').where('userId', '=', userId);

/** The user's address with this id, or their default one. */
export function findAddress(ctx: Context, userId: string, addressId?: string) {
  const own = addressesOf(ctx, userId).select(['id', 'recipient', 'phone', 'postcode', 'line1', 'line2']);
  return (addressId ? own.where('id', '=', addressId) : own.where('isDefault', '=', true)).executeTakeFirst();
}

export const listAddresses = (ctx: Context, userId: string) =>
  addressesOf(ctx, userId).selectAll().orderBy('isDefault', 'desc').orderBy('id', 'desc').execute();

export const readAddress = async (ctx: Context, userId: string, id: string) =>
  found(await addressesOf(ctx, userId).selectAll().where('id', '=', id).executeTakeFirst());

async function makeDefault({ db }: Context, userId: string, id: string) {
  await db.updateTable('addresses').set({ isDefault: false }).where('userId', '=', userId).execute();
  await db.updateTable('addresses').set({ isDefault: true }).where('id', '=', id).execute();
}

/** The first address becomes the default. */
export function addAddress(
  ctx: Context,
  userId: string,
  { isDefault, ...address }: AddressInput,
): Promise<string> {
  return inTransaction(ctx, async (ctx) => {
    await lockAccount(ctx, userId);
    const { length: saved } = await listAddresses(ctx, userId);
    if (saved >= MAX_ADDRESSES) throw new Refusal('too_many_addresses', { max: MAX_ADDRESSES });
    const id = newId();
    await ctx.db
      .insertInto('addresses')
      .values({ ...address, id, userId, isDefault: saved === 0 })
      .execute();
    if (isDefault && saved > 0) await makeDefault(ctx, userId, id);
    return id;
  });
}

/** The default stays the default until another takes its place, so that there always is one. */
export function changeAddress(
  ctx: Context,
  userId: string,
  id: string,
  { isDefault, ...address }: AddressInput,
) {
  return inTransaction(ctx, async (ctx) => {
    await lockAccount(ctx, userId);
    const before = await readAddress(ctx, userId, id);
    await ctx.db.updateTable('addresses').set(address).where('id', '=', id).execute();
    if (isDefault) await makeDefault(ctx, userId, id);
    return { ...address, id, isDefault: isDefault || before.isDefault };
  });
}

export function removeAddress(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    await lockAccount(ctx, userId);
    const { isDefault } = await readAddress(ctx, userId, id);
    await ctx.db.deleteFrom('addresses').where('id', '=', id).execute();
    const [newest] = isDefault ? await listAddresses(ctx, userId) : [];
    if (newest) await makeDefault(ctx, userId, newest.id);
  });
}
