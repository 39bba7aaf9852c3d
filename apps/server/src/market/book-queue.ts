import { Semaphore } from 'async-mutex';
import { inTransaction, perServer, type Context } from '../platform/context.ts';

/** One holds the contested row while the others get as far as asking for it. */
const CONNECTIONS_PER_QUEUE = 3;

function transactionQueues() {
  const queuesOf = perServer(() => new Map<number, { turns: Semaphore; waiting: number }>());
  return async <T>(ctx: Context, bookId: number, work: (ctx: Context) => Promise<T>): Promise<T> => {
    if (ctx.db.isTransaction) return work(ctx);
    const queues = queuesOf(ctx);
    const queue = queues.get(bookId) ?? { turns: new Semaphore(CONNECTIONS_PER_QUEUE), waiting: 0 };
    queues.set(bookId, queue);
    queue.waiting += 1;
    try {
      return await queue.turns.runExclusive(() => inTransaction(ctx, work));
    } finally {
      if (--queue.waiting === 0) queues.delete(bookId);
    }
  };
}

/** Runs a transaction that will lock this book. Waiting here keeps a busy book from holding every connection. */
export const inBookQueue = transactionQueues();

/** The same for transactions that open a trade in this book, which meet at its sales total for the day. */
export const inSalesQueue = transactionQueues();
