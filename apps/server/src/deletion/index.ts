import { HOUR } from '@hanjeong/rules';
import { confirmIdentity } from '../accounts/index.ts';
import { route } from '../platform/http/route.ts';
import type { ServerModule } from '../platform/module.ts';
import { blankLapsedRecords } from './blank-lapsed-records.ts';
import { deleteAccount } from './delete-account.ts';
import { findBlockers } from './find-blockers.ts';

export const deletionModule: ServerModule = {
  sweeps: [{ name: 'blank lapsed records', everyMs: HOUR, run: blankLapsedRecords }],
  routes: [
    route('GET /me/deletion', async ({ ctx, user }) => ({ blockers: await findBlockers(ctx, user.id) })),
    route('DELETE /me', async ({ ctx, user, body }) => {
      await confirmIdentity(ctx, user.id, body);
      await deleteAccount(ctx, user.id);
    }),
  ],
};
