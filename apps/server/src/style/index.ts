import { HOUR, SECOND } from '@hanjeong/rules';
import type { ServerModule } from '../platform/module.ts';
import { forgetOldReactions } from './announce.ts';
import { rankPopular } from './rank-popular.ts';
import { routes } from './routes.ts';

export { auditStyle } from './audit.ts';
export { eraseStyleData } from './erase.ts';
export { indexHashtags } from './hashtags.ts';
export { setLiked } from './like-post.ts';
export { setSaved } from './save-post.ts';
export { report } from './moderation.ts';
export { publishPost } from './publish-post.ts';
export { recountComments, recountLikes } from './recount.ts';
export { setFollowed } from './relate.ts';
export { addComment } from './write-comment.ts';

export const styleModule: ServerModule = {
  routes,
  sweeps: [
    { name: 'rank popular posts', everyMs: 10 * SECOND, run: rankPopular },
    { name: 'forget old reactions', everyMs: HOUR, run: forgetOldReactions },
  ],
};
