import { randomUUID } from 'node:crypto';
import type { Client } from '@hanjeong/client';
import type { RequestOf } from '@hanjeong/contract';
import type { Member } from '@hanjeong/testing';
import { uploadPhoto } from './index.ts';
import { walkList } from './walk-list.ts';

type FeedQuery = NonNullable<RequestOf<'GET /posts'>['query']>;

export async function publish(
  author: Member,
  body: Partial<RequestOf<'POST /posts'>['body']> = {},
  key = randomUUID(),
) {
  const photoUrls = body.photoUrls ?? [await uploadPhoto(author)];
  return author.api.call('POST /posts', { key, body: { termsAccepted: true, ...body, photoUrls } });
}

export const comment = ({ api }: Member, id: string, text: string, replyTo?: string) =>
  api.call('POST /posts/:id/comments', { key: randomUUID(), params: { id }, body: { text, replyTo } });

/** The ids of a whole feed. `betweenPages` runs after each page. */
export const walkFeed = (api: Client, query: FeedQuery, betweenPages?: () => Promise<unknown>) =>
  walkList(async (cursor) => {
    const page = await api.call('GET /posts', { query: { ...query, cursor } });
    await betweenPages?.();
    return page;
  });

export const about = ({ id }: { id: string }) => ({ params: { id } });
