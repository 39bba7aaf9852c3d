import type { RequestOf, StaffRelease } from '@hanjeong/contract';

/** The body that saves a release as it is, for changing one thing. The server drops the fields that are no terms. */
export const termsOf = (release: StaffRelease): RequestOf<'PUT /staff/releases/:id'>['body'] => ({
  ...release,
  draft: release.status === 'draft',
});
