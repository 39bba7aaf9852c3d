import { MAX_COMMENT_LENGTH } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, text, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { StyleAuthor } from './people.ts';

const PostComment = z.object({
  id: Id,
  postId: Id,
  parentId: Id.nullable(),
  authorId: Id,
  author: StyleAuthor,
  text: z.string(),
  replyCount: z.int(),
  createdAt: Moment,
});
export type PostComment = Wire<typeof PostComment>;

const commentList = {
  access: 'optional',
  params: ById,
  query: PageQuery,
  response: page(PostComment),
} as const;

export const commentEndpoints = {
  'GET /posts/:id/comments': {
    summary: "A post's comments without their replies, newest first",
    ...commentList,
  },
  'GET /comments/:id/replies': { summary: 'The replies to a comment, oldest first', ...commentList },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post. A reply to a reply joins the same thread',
    access: 'member',
    keyed: true,
    params: ById,
    body: z.object({ text: text(1, MAX_COMMENT_LENGTH), replyTo: Id.optional() }),
    response: PostComment,
    refusals: ['blocked_word', 'style_suspended'],
  },
  'DELETE /comments/:id': {
    summary: "Delete one's own comment, or one on one's own post, with its replies",
    access: 'member',
    params: ById,
  },
} as const satisfies Endpoints;
