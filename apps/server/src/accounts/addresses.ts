import { v7 as newId } from 'uuid';
import type { Context } from '../platform/context.ts';

export interface AddressFields {
  recipient: string;
  phone: string;
  postcode: string;
  line1: string;
  line2: string;
}

/** The user's address with this id, or their default one. */
export function findAddress(ctx: Context, userId: string, addressId?: string) {
  const own = ctx.db
    .selectFrom('addresses')
    .select(['id', 'recipient', 'phone', 'postcode', 'line1', 'line2'])
    .where('userId', '=', userId);
  return (addressId ? own.where('id', '=', addressId) : own.where('isDefault', '=', true)).executeTakeFirst();
}

/** The first address becomes the default. */
export async function addAddress(ctx: Context, userId: string, address: AddressFields): Promise<string> {
  const id = newId();
  await ctx.db
    .insertInto('addresses')
    .values({ ...address, id, userId, isDefault: !(await findAddress(ctx, userId)) })
    .execute();
  return id;
}
