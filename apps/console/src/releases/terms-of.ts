import type { RequestOf, StaffRelease } from '@hanjeong/contract';

/** The body that saves a release as it is, for changing one thing. */
export function termsOf(release: StaffRelease): RequestOf<'PUT /staff/releases/:id'>['body'] {
  const {
    productId,
    retailerName,
    drawType,
    day,
    startsAt,
    closesAt,
    resultsAt,
    url,
    banner,
    publishAt,
    revision,
  } = release;
  const draft = release.status === 'draft';
  return {
    productId,
    retailerName,
    drawType,
    day,
    startsAt,
    closesAt,
    resultsAt,
    url,
    banner,
    publishAt,
    revision,
    draft,
  };
}
