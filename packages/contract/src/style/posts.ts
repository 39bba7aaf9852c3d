import { FITS, MAX_CAPTION_LENGTH, MAX_POST_PHOTOS, MAX_POST_PRODUCTS } from '@hanjeong/rules';
import { z } from 'zod';
import { ById, Id, Moment, page, PageQuery, ProductBrief, text, Won, type Wire } from '../common.ts';
import type { Endpoints } from '../endpoint.ts';
import { Photo, PhotoUrl } from '../media.ts';
import { StyleAuthor } from './people.ts';

const Fit = z.enum(FITS);
const Share = z.number().min(0).max(1);

/** A spot on one of the post's photos, as shares of its width and height. */
const PostPin = z.object({ photo: z.int().min(0), x: Share, y: Share });
export type PostPin = Wire<typeof PostPin>;

const PostTag = z.object({
  product: ProductBrief,
  lowestAsk: Won.nullable(),
  pin: PostPin.nullable(),
  /** Set when the author bought it here, received it, and chose to say so. */
  purchase: z.object({ size: z.string(), fit: Fit.nullable() }).nullable(),
});
export type PostTag = Wire<typeof PostTag>;

export const StylePost = z.object({
  id: Id,
  authorId: Id,
  author: StyleAuthor.extend({ followed: z.boolean() }),
  photoUrls: z.array(z.string()),
  photos: z.array(Photo),
  caption: z.string(),
  productIds: z.array(Id),
  tags: z.array(PostTag),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  saved: z.boolean(),
  edited: z.boolean(),
  hidden: z.boolean(),
  createdAt: Moment,
});
export type StylePost = Wire<typeof StylePost>;

/** More about one of `productIds`. A purchase is checked against the author's delivered trades. */
const PostTagDetail = z.object({
  productId: Id,
  pin: PostPin.nullish(),
  purchase: z.object({ size: text(1, 40), fit: Fit.nullish() }).nullish(),
});

const PostWords = z.object({
  caption: text(0, MAX_CAPTION_LENGTH).default(''),
  productIds: z.array(Id).max(MAX_POST_PRODUCTS).default([]),
  tagDetails: z.array(PostTagDetail).max(MAX_POST_PRODUCTS).default([]),
});

const WORDS_REFUSALS = ['blocked_word', 'tag_unavailable', 'purchase_unverified', 'style_suspended'] as const;
const onePost = { access: 'member', params: ById } as const;
const Liking = z.object({ liked: z.boolean(), likeCount: z.int() });

export const postEndpoints = {
  'GET /posts': {
    summary:
      'A feed of posts, perhaps of one product or hashtag or author. `following` takes none of these, and it and `saved` need a sign-in',
    access: 'optional',
    query: PageQuery.extend({
      feed: z.enum(['newest', 'popular', 'following', 'saved']).default('newest'),
      productId: Id.optional(),
      authorId: Id.optional(),
      hashtag: text(1, 100).optional(),
    }),
    response: page(StylePost),
    refusals: ['feed_expired'],
  },
  'POST /posts': {
    summary: "Publish a post of the caller's own uploads. The first one needs `termsAccepted`",
    access: 'member',
    keyed: true,
    body: PostWords.extend({
      photoUrls: z.array(PhotoUrl).min(1).max(MAX_POST_PHOTOS),
      termsAccepted: z.boolean().default(false),
    }),
    response: StylePost,
    refusals: ['style_terms_needed', 'photo_unavailable', ...WORDS_REFUSALS],
  },
  'GET /posts/:id': { summary: 'One post', access: 'optional', params: ById, response: StylePost },
  'PUT /posts/:id': {
    summary: "Replace the caption and tags of one's own post",
    ...onePost,
    body: PostWords,
    response: StylePost,
    refusals: WORDS_REFUSALS,
  },
  'DELETE /posts/:id': { summary: "Delete one's own post, with its photos and comments", ...onePost },
  'PUT /posts/:id/like': {
    summary: 'Like a post',
    ...onePost,
    response: Liking,
    refusals: ['style_suspended'],
  },
  'DELETE /posts/:id/like': { summary: 'Take a like back', ...onePost, response: Liking },
  'PUT /posts/:id/save': { summary: 'Save a post', ...onePost },
  'DELETE /posts/:id/save': { summary: 'Remove a post from the saved ones', ...onePost },
  'GET /style/hashtags': {
    summary: 'Up to 20 hashtags that start with `q`, the most used first',
    access: 'public',
    query: z.object({ q: text(0, 100).default('') }),
    response: z.object({ items: z.array(z.object({ hashtag: z.string(), postCount: z.int() })) }),
  },
  'GET /style/worn-releases': {
    summary: "Up to 12 products released this week, Monday to Sunday, each with its latest post's photo",
    access: 'optional',
    response: z.object({ items: z.array(z.object({ product: ProductBrief, photo: Photo })) }),
  },
  'GET /style/purchases': {
    summary: 'Products that the caller bought and received, latest first, to tag as verified purchases',
    access: 'member',
    query: PageQuery.extend({ productId: Id.optional() }),
    response: page(z.object({ id: Id, product: ProductBrief, size: z.string() })),
  },
  'GET /products/:id/fit': {
    summary: 'How verified buyers found the size. Each buyer counts once',
    access: 'public',
    params: ById,
    response: z.object({ small: z.int(), true: z.int(), large: z.int() }),
  },
} as const satisfies Endpoints;
