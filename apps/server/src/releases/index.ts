import { HOUR, SECOND } from '@hanjeong/rules';
import { z } from 'zod';
import { addImportCommand } from '../catalog/index.ts';
import { onEvent } from '../platform/live/sockets.ts';
import type { ServerModule } from '../platform/module.ts';
import { deliverNotices, forgetSentReminders } from './deliver-notices.ts';
import { releaseImporter } from './import/import-releases.ts';
import { publishDueDrafts } from './publish-drafts.ts';
import { routes } from './routes.ts';
import { RELEASES_ROOM } from './save-releases.ts';

export { eraseReleasesData } from './erase-releases-data.ts';
export { markRaffle } from './mark-raffle.ts';
export { saveReleases, type ReleaseTerms } from './save-releases.ts';
export { turnAlertOn } from './set-alert.ts';

export const releasesModule: ServerModule = {
  routes,
  sweeps: [
    { name: 'release drafts', everyMs: SECOND / 2, run: publishDueDrafts },
    { name: 'release notices', everyMs: SECOND / 2, run: deliverNotices },
    { name: 'sent release reminders', everyMs: HOUR, run: forgetSentReminders },
  ],
  commands: (commandLine) => addImportCommand(commandLine, 'releases', releaseImporter),
  live: (io, ctx) =>
    io.on('connection', (socket) =>
      onEvent(ctx, socket, 'watchReleases', z.object({}), () => socket.join(RELEASES_ROOM)),
    ),
};
