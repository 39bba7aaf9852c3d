import { commentEndpoints } from './comments.ts';
import { moderationEndpoints } from './moderation.ts';
import { peopleEndpoints } from './people.ts';
import { postEndpoints } from './posts.ts';

export type { PostComment } from './comments.ts';
export type { ModerationCase, ReportSubject } from './moderation.ts';
export type { StyleAuthor, StyleProfile } from './people.ts';
export { StylePost, type PostPin, type PostTag } from './posts.ts';

export const styleEndpoints = {
  ...postEndpoints,
  ...commentEndpoints,
  ...peopleEndpoints,
  ...moderationEndpoints,
};
