import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { perServer, type Context } from '../context.ts';

const BYTES_KEPT = 8_000_000;

/** Parsing drops every field that the contract does not name, so a wide row cannot leak. */
export function serializerOf(schema: z.ZodType): (answer: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
}

/** A `{items, nextCursor}` answer that is JSON already. */
export class EncodedPage {
  constructor(readonly bytes: Buffer) {}
}

// UTF-8 bytes as a one-byte string, which joins by plain copying.
const toBytes = (json: string) => Buffer.from(json).toString('latin1');

/**
 * For long pages that many people read, where writing JSON is most of the work. Each row is still read from the
 * database, and its `fingerprint` must change with everything that its item shows, so nothing kept can be stale.
 */
export function pageEncoder<Item extends z.ZodType, Row>(
  item: Item,
  fingerprint: (row: Row) => string,
  show: (ctx: Context, rows: Row[]) => Promise<z.input<Item>[]>,
) {
  const serialize = serializerOf(item);
  const keptOf = perServer(
    () =>
      new LRUCache<string, string>({
        maxSize: BYTES_KEPT,
        sizeCalculation: (bytes, key) => bytes.length + 2 * key.length,
      }),
  );
  return async (
    ctx: Context,
    { items: rows, nextCursor }: { items: Row[]; nextCursor: string | null },
    /** The answer's other fields, as a JSON object. */
    others?: string,
  ) => {
    const kept = keptOf(ctx);
    const entries = rows.map((row) => {
      const key = fingerprint(row);
      return { row, key, bytes: kept.get(key) };
    });
    const unknown = entries.filter(({ bytes }) => bytes === undefined);
    const shown =
      unknown.length > 0
        ? await show(
            ctx,
            unknown.map(({ row }) => row),
          )
        : [];
    for (const [index, entry] of unknown.entries()) {
      entry.bytes = toBytes(serialize(shown[index]));
      kept.set(entry.key, entry.bytes);
    }
    const items = entries.map(({ bytes }) => bytes).join();
    const ending = others ? `,${toBytes(others).slice(1)}` : '}';
    return new EncodedPage(
      Buffer.from(`{"items":[${items}],"nextCursor":${JSON.stringify(nextCursor)}${ending}`, 'latin1'),
    );
  };
}
