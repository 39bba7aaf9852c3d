import { sql, type RawBuilder } from 'kysely';
import type { AddressFields } from '../accounts/index.ts';
import type { SavedCard } from '../payments/index.ts';
import type { Context } from '../platform/context.ts';
import { compileOnce } from '../platform/database/compile-once.ts';
import { found, Refusal } from '../platform/refusal.ts';
import { openBooks, type BookName } from './books.ts';

export interface Terms extends BookName {
  price: number;
  addressId?: string;
  cardId?: string;
}

interface Facts {
  archived: boolean;
  hasSize: boolean;
  bookId: number | null;
  address: AddressFields | null;
  card: SavedCard | null;
}

const chosenOrDefault = (id: RawBuilder<unknown>) => sql`coalesce(id = ${id}, is_default)`;

const selectFacts = compileOnce<Omit<Terms, 'price'> & { userId: string }, Facts>(
  (slot) => sql`
    select archived_at is not null as archived, ${slot('size')} = any(sizes) as has_size,
      (select id from books where product_id = products.id and size = ${slot('size')}) as book_id,
      (select to_json(address) from (
        select id, recipient, phone, postcode, line1, line2 from addresses
        where user_id = ${slot('userId')} and ${chosenOrDefault(slot('addressId'))}) address) as address,
      (select to_json(card) from (
        select id, token, brand, last4 from cards
        where user_id = ${slot('userId')} and ${chosenOrDefault(slot('cardId'))}) card) as card
    from products where id = ${slot('productId')}`,
);

/** Checks the product and size, and reads the book, the address and the card, in one statement. */
export async function readTerms(ctx: Context, userId: string, { productId, size, addressId, cardId }: Terms) {
  const rows = await selectFacts(ctx, { userId, productId, size, addressId, cardId });
  const { archived, hasSize, bookId, address, card } = found(rows[0]);
  if (archived) throw new Refusal('trading_closed');
  if (!hasSize) throw new Refusal('size_not_offered');
  if (!address) throw new Refusal('address_needed');
  return { bookId: bookId ?? found((await openBooks(ctx, [{ productId, size }]))[0]).id, address, card };
}

export async function readBuyerTerms(ctx: Context, userId: string, terms: Terms) {
  const { card, ...rest } = await readTerms(ctx, userId, terms);
  if (!card) throw new Refusal('card_needed');
  return { ...rest, card };
}

/** Whether the book's product is still traded. */
export const isTraded = (bookId: number) => sql<boolean>`
  (select archived_at is null from books join products on products.id = books.product_id where books.id = ${bookId})`;

export async function refuseClosed(ctx: Context, bookId: number): Promise<void> {
  const { traded } = await ctx.db.selectNoFrom(isTraded(bookId).as('traded')).executeTakeFirstOrThrow();
  if (!traded) throw new Refusal('trading_closed');
}
