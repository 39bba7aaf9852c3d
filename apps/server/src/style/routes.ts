import { route } from '../platform/http/route.ts';
import { once } from '../platform/idempotency.ts';
import { addBlockedWord, listBlockedWords, removeBlockedWord } from '../word-filter/index.ts';
import { deletePost, editPost } from './change-post.ts';
import { searchHashtags } from './hashtags.ts';
import { setLiked } from './like-post.ts';
import { listComments, listReplies } from './list-comments.ts';
import { listPosts } from './list-posts.ts';
import { listWornReleases } from './list-worn-releases.ts';
import { decideCase, listCases, report } from './moderation.ts';
import { publishPost } from './publish-post.ts';
import { listPurchases, summariseFit } from './purchases.ts';
import { listBlocked, listFollows, readProfile, searchPeople, suggestPeople } from './read-people.ts';
import { readPost } from './read-posts.ts';
import { blockPerson, setFollowed, unblockPerson } from './relate.ts';
import { setSaved } from './save-post.ts';
import { readStanding } from './standing.ts';
import { addComment, deleteComment } from './write-comment.ts';

const viewer = (user: { id: string } | null) => user?.id ?? null;

export const routes = [
  route('GET /posts', ({ ctx, user, query }) => listPosts(ctx, viewer(user), query)),
  route('POST /posts', ({ ctx, user, body, keyed }) =>
    once(ctx, keyed, (ctx) => publishPost(ctx, user.id, body)),
  ),
  route('GET /posts/:id', ({ ctx, user, params }) => readPost(ctx, viewer(user), params.id)),
  route('PUT /posts/:id', ({ ctx, user, params, body }) => editPost(ctx, user.id, params.id, body)),
  route('DELETE /posts/:id', ({ ctx, user, params }) => deletePost(ctx, user.id, params.id)),
  route('PUT /posts/:id/like', ({ ctx, user, params }) => setLiked(ctx, user.id, params.id, true)),
  route('DELETE /posts/:id/like', ({ ctx, user, params }) => setLiked(ctx, user.id, params.id, false)),
  route('PUT /posts/:id/save', ({ ctx, user, params }) => setSaved(ctx, user.id, params.id, true)),
  route('DELETE /posts/:id/save', ({ ctx, user, params }) => setSaved(ctx, user.id, params.id, false)),
  route('GET /style/hashtags', async ({ ctx, query }) => ({ items: await searchHashtags(ctx, query.q) })),
  route('GET /style/worn-releases', async ({ ctx, user }) => ({
    items: await listWornReleases(ctx, viewer(user)),
  })),
  route('GET /style/purchases', ({ ctx, user, query }) => listPurchases(ctx, user.id, query)),
  route('GET /products/:id/fit', ({ ctx, params }) => summariseFit(ctx, params.id)),

  route('GET /posts/:id/comments', ({ ctx, user, params, query }) =>
    listComments(ctx, viewer(user), params.id, query),
  ),
  route('GET /comments/:id/replies', ({ ctx, user, params, query }) =>
    listReplies(ctx, viewer(user), params.id, query),
  ),
  route('POST /posts/:id/comments', ({ ctx, user, params, body, keyed }) =>
    once(ctx, keyed, (ctx) => addComment(ctx, user.id, params.id, body)),
  ),
  route('DELETE /comments/:id', ({ ctx, user, params }) => deleteComment(ctx, user.id, params.id)),

  route('GET /users/:id/profile', ({ ctx, user, params }) => readProfile(ctx, viewer(user), params.id)),
  route('GET /users/:id/followers', ({ ctx, user, params, query }) =>
    listFollows(ctx, viewer(user), params.id, 'followers', query),
  ),
  route('GET /users/:id/following', ({ ctx, user, params, query }) =>
    listFollows(ctx, viewer(user), params.id, 'following', query),
  ),
  route('PUT /users/:id/follow', ({ ctx, user, params }) => setFollowed(ctx, user.id, params.id, true)),
  route('DELETE /users/:id/follow', ({ ctx, user, params }) => setFollowed(ctx, user.id, params.id, false)),
  route('PUT /users/:id/block', ({ ctx, user, params }) => blockPerson(ctx, user.id, params.id)),
  route('DELETE /users/:id/block', ({ ctx, user, params }) => unblockPerson(ctx, user.id, params.id)),
  route('GET /me/blocks', ({ ctx, user, query }) => listBlocked(ctx, user.id, query)),
  route('GET /me/style', ({ ctx, user }) => readStanding(ctx, user.id)),
  route('GET /style/people', ({ ctx, user, query }) => searchPeople(ctx, viewer(user), query)),
  route('GET /style/suggested-people', async ({ ctx, user }) => ({
    items: await suggestPeople(ctx, viewer(user)),
  })),

  route('POST /reports', ({ ctx, user, body }) => report(ctx, user.id, body)),
  route('GET /staff/moderation', ({ ctx, query }) => listCases(ctx, query)),
  route('PUT /staff/moderation/:id', ({ ctx, params, body }) => decideCase(ctx, params.id, body)),
  route('GET /staff/blocked-words', ({ ctx, query }) => listBlockedWords(ctx, query)),
  route('POST /staff/blocked-words', ({ ctx, body }) => addBlockedWord(ctx, body.word)),
  route('DELETE /staff/blocked-words/:id', ({ ctx, params }) => removeBlockedWord(ctx, params.id)),
];
