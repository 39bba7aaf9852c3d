import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../platform/context.ts';

/** Rises with every change to a product, brand or alias. */
export async function catalogVersion({ db }: Context): Promise<number> {
  return (await db.selectFrom('catalogVersion').select('version').executeTakeFirstOrThrow()).version;
}

/** Makes other catalog writers wait until this transaction ends. Returns the version. */
export async function lockCatalog({ db }: Context): Promise<number> {
  return (await db.selectFrom('catalogVersion').select('version').forUpdate().executeTakeFirstOrThrow())
    .version;
}

/** Remembers up to `max` answers that depend on nothing but the catalog, until its version changes. */
export function catalogMemo<T>(max: number, isWorthKeeping: (answer: T) => boolean = () => true) {
  const cacheOf = perServer(() => new LRUCache<string, Promise<T>>({ max }));
  return (ctx: Context, version: number, key: string, work: () => Promise<T>): Promise<T> => {
    const cache = cacheOf(ctx);
    const versioned = `${version} ${key}`;
    const known = cache.get(versioned);
    if (known) return known;
    const answer = work();
    cache.set(versioned, answer);
    const forget = () => cache.delete(versioned);
    answer.then((value) => isWorthKeeping(value) || forget(), forget);
    return answer;
  };
}
