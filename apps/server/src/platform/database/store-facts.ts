import type { Context } from '../context.ts';

type Store = Pick<Context, 'db'>;

export async function readFact({ db }: Store, name: string): Promise<string | undefined> {
  return (await db.selectFrom('storeFacts').select('value').where('name', '=', name).executeTakeFirst())
    ?.value;
}

/** Writes a fact unless the store already has one, and returns the one that stands. */
export async function settleFact(store: Store, name: string, value: string): Promise<string> {
  await store.db
    .insertInto('storeFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await readFact(store, name)) ?? value;
}
