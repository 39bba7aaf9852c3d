import { inTransaction, type Context } from '../platform/context.ts';
import { lockPost } from './visibility.ts';

export function setSaved(ctx: Context, userId: string, postId: string, saved: boolean): Promise<void> {
  return inTransaction(ctx, async (ctx) => {
    const { seq: postSeq } = await lockPost(ctx, userId, postId);
    const write = saved
      ? ctx.db
          .insertInto('postSaves')
          .values({ postSeq, userId })
          .onConflict((conflict) => conflict.doNothing())
      : ctx.db.deleteFrom('postSaves').where('postSeq', '=', postSeq).where('userId', '=', userId);
    await write.execute();
  });
}
