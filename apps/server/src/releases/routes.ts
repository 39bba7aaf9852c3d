import { importUpload } from '../catalog/index.ts';
import { route } from '../platform/http/route.ts';
import { found } from '../platform/refusal.ts';
import { makeCalendarLink, readCalendarLink, revokeCalendarLink } from './calendar-link.ts';
import { createRelease, editRelease } from './edit-release.ts';
import { followBrand, listFollowedBrands, readBrandFollow } from './follow-brand.ts';
import { releaseImporter } from './import/import-releases.ts';
import { listBanners } from './list-banners.ts';
import { listForStaff, listReleases } from './list-releases.ts';
import { listReminders } from './list-reminders.ts';
import { unlessDraft } from './lock-release.ts';
import { markRaffle } from './mark-raffle.ts';
import { turnAlertOff, turnAlertOn } from './set-alert.ts';
import { showRelease } from './show-releases.ts';
import { cancelRelease, deleteDraft } from './withdraw-release.ts';
import { writeCalendar } from './write-calendar.ts';

export const routes = [
  route('GET /releases', ({ ctx, user, query }) => listReleases(ctx, user?.id ?? null, query)),
  route('GET /releases/:id', async ({ ctx, user, params }) =>
    found(unlessDraft(await showRelease(ctx, params.id, user?.id ?? null))),
  ),
  route('GET /release-banners', ({ ctx }) => listBanners(ctx)),

  route('PUT /releases/:id/alert', ({ ctx, user, params, language }) =>
    turnAlertOn(ctx, user.id, params.id, language),
  ),
  route('DELETE /releases/:id/alert', ({ ctx, user, params }) => turnAlertOff(ctx, user.id, params.id)),
  route('PUT /releases/:id/outcome', ({ ctx, user, params, body }) =>
    markRaffle(ctx, user.id, params.id, body.outcome),
  ),
  route('GET /me/release-reminders', ({ ctx, user, language }) => listReminders(ctx, user.id, language)),

  route('GET /me/release-calendar', ({ ctx, user }) => readCalendarLink(ctx, user.id)),
  route('PUT /me/release-calendar', ({ ctx, user, language }) => makeCalendarLink(ctx, user.id, language)),
  route('DELETE /me/release-calendar', ({ ctx, user }) => revokeCalendarLink(ctx, user.id)),
  route('GET /calendars/:token/releases.ics', async ({ ctx, params }) => ({
    bytes: await writeCalendar(ctx, params.token),
  })),

  route('GET /me/followed-brands', ({ ctx, user, query }) => listFollowedBrands(ctx, user.id, query)),
  route('GET /me/followed-brands/:id', ({ ctx, user, params }) => readBrandFollow(ctx, user.id, params.id)),
  route('PUT /me/followed-brands/:id', ({ ctx, user, params, body }) =>
    followBrand(ctx, user.id, params.id, body.following),
  ),

  route('GET /staff/releases', ({ ctx, query }) => listForStaff(ctx, query)),
  route('POST /staff/releases', ({ ctx, body }) => createRelease(ctx, body)),
  route('POST /staff/releases/import', (call) => importUpload(releaseImporter, call)),
  route('PUT /staff/releases/:id', ({ ctx, params, body }) => editRelease(ctx, params.id, body)),
  route('POST /staff/releases/:id/cancel', ({ ctx, params }) => cancelRelease(ctx, params.id)),
  route('DELETE /staff/releases/:id', ({ ctx, params }) => deleteDraft(ctx, params.id)),
];
