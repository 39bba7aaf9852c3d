import { migrations } from '../migrations/index.ts';
import type { Context } from '../platform/context.ts';
import { openContext } from '../platform/open-context.ts';
import { readSettings } from '../platform/settings.ts';

export async function withStore(work: (ctx: Context) => Promise<void>): Promise<void> {
  const { ctx, close } = await openContext(migrations, { settings: readSettings(process.env) });
  await work(ctx).finally(close);
}
