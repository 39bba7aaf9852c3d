import { isPostcode, MAX_ADDRESS_LINE_LENGTH, MAX_RECIPIENT_LENGTH, writtenPhone } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, page, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';

export const Address = z.object({
  id: Id,
  recipient: z.string(),
  phone: z.string(),
  postcode: z.string(),
  line1: z.string(),
  line2: z.string(),
  isDefault: z.boolean(),
});
export type Address = Wire<typeof Address>;

/** These are printed on parcel labels, so each is one line. */
const labelLine = (min: number, max: number) =>
  text(min, max).overwrite((line) => line.replace(/[\s\p{Cc}]+/gu, ' '));

const AddressInput = z.object({
  recipient: labelLine(1, MAX_RECIPIENT_LENGTH),
  phone: z
    .string()
    .max(40, { abort: true })
    .refine((typed) => writtenPhone(typed) !== null, 'must be a Korean phone number')
    .overwrite((typed) => writtenPhone(typed) ?? typed),
  postcode: z.string().trim().refine(isPostcode, 'must be 5 digits'),
  line1: labelLine(1, MAX_ADDRESS_LINE_LENGTH),
  line2: labelLine(0, MAX_ADDRESS_LINE_LENGTH).default(''),
  isDefault: z.boolean().default(false),
});

export const addressEndpoints = {
  'GET /addresses': {
    summary: 'The saved addresses, at most 20, the default first',
    access: 'member',
    response: page(Address),
  },
  'POST /addresses': {
    summary: 'Save an address. The first becomes the default',
    access: 'member',
    body: AddressInput,
    response: Address,
    refusals: ['too_many_addresses'],
  },
  'PUT /addresses/:id': {
    summary: 'Change an address. Bids and trades keep their own copy',
    access: 'member',
    params: ById,
    body: AddressInput,
    response: Address,
  },
  'DELETE /addresses/:id': {
    summary: 'Remove an address. If it was the default, the newest other one takes over',
    access: 'member',
    params: ById,
  },
} as const satisfies Endpoints;
