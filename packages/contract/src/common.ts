import { CATEGORIES, cleanText, priceProblem, visibleLength } from '@hanjeong/rules';
import { z } from 'zod';

export const MAX_PAGE_SIZE = 100;

export const Id = z.guid();
export const ById = z.object({ id: Id });

/** A moment in an answer: a Date on the server, ISO 8601 on the wire. */
export const Moment = z.union([z.date(), z.iso.datetime({ offset: true })]).meta({ id: 'Moment' });

const withinCalendar = (text: string) => text >= '1900' && text < '2200';

/** A calendar day in Korea. */
export const Day = z.iso.date().refine(withinCalendar, 'must be between 1900 and 2199');

/** A moment in a request. */
export const MomentInput = z.iso
  .datetime({ offset: true })
  .refine(withinCalendar, 'must be between 1900 and 2199')
  .transform((iso) => new Date(iso));

export const Won = z.int();
export const Category = z.enum(CATEGORIES);

export const Price = z
  .int()
  .refine((price) => priceProblem(price) === null, 'must be 10,000 to 100,000,000 won in steps of 1,000');

/** Text that a person typed: trimmed, NFC, and measured in visible characters. */
export const text = (min: number, max: number) =>
  z
    .string()
    // One visible character can be many code units; this bounds the work of counting them.
    .max(max * 16, { abort: true })
    .overwrite(cleanText)
    .refine((value) => {
      const length = visibleLength(value);
      return length >= min && length <= max;
    }, `must be ${min} to ${max} characters`);

export const Size = text(1, 40);

/** A boolean in a query string. */
export const Flag = z.union([z.boolean(), z.stringbool()]);

/** A query parameter that may be given several times. */
export const repeated = <Item extends z.ZodType>(item: Item) =>
  z.union([z.array(item).max(50), item.transform((one) => [one])]);

export const PageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(20),
  cursor: z.string().max(1000).optional(),
});

export const page = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** Enough of a product to show it in a row, a tag or an order. */
export const ProductBrief = z.object({
  id: Id,
  name: z.string(),
  nameKo: z.string().nullable(),
  nameEn: z.string().nullable(),
  brand: z.object({ id: Id, name: z.string(), nameKo: z.string().nullable(), nameEn: z.string().nullable() }),
  category: Category,
  modelNumber: z.string().nullable(),
  imageUrl: z.string(),
});
export type ProductBrief = Wire<typeof ProductBrief>;

type Jsonified<T> = T extends Date ? string : T extends object ? { [Key in keyof T]: Jsonified<T[Key]> } : T;

/** What a client receives for a schema. */
export type Wire<Schema> = Jsonified<z.output<Schema>>;
