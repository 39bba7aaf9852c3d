import type { Client } from '@hanjeong/client';
import type { Page } from 'playwright-core';
import { press, typeInto } from '../support/browser.ts';
import type { Say, Shot } from './shot.ts';

async function livelyPost(api: Client) {
  const { items } = await api.call('GET /posts', { query: { feed: 'popular' } });
  const post =
    items.find(
      ({ commentCount, photos, tags }) => commentCount > 3 && photos.length > 1 && tags[0]?.pin?.photo === 0,
    ) ?? items[0];
  if (!post) throw new Error('The demo has no posts');
  return post;
}

const postPath = async (api: Client) => `/posts/${(await livelyPost(api)).id}`;
const profilePath = async (api: Client) => `/people/${(await livelyPost(api)).authorId}`;

async function writeDraft(page: Page, say: Say) {
  const origin = new URL(page.url()).origin;
  const { items } = (await (await fetch(`${origin}/posts?limit=3`)).json()) as {
    items: { photoUrls: string[] }[];
  };
  const files = items.map(async ({ photoUrls: [url = ''] }) => ({
    name: 'outfit.webp',
    mimeType: 'image/webp',
    buffer: Buffer.from(await (await fetch(origin + url)).arrayBuffer()),
  }));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, say('사진 추가', 'Add photos')),
  ]);
  await chooser.setFiles(await Promise.all(files));
  await typeInto(
    page,
    say('내용', 'Caption'),
    say('주말 한강 산책 #데일리룩', 'A weekend walk by the river #ootd'),
  );
  await press(page, say('상품 검색', 'Find a product'));
  await press(page, /[A-Z]{2,}.*\d{3}/);
  await press(page, say('사진 2', 'Photo 2'));
}

export default [
  { name: 'style-popular', as: 'buyer', path: '/style' },
  {
    name: 'style-grid',
    as: 'buyer',
    path: '/style',
    prepare: (page, say) => press(page, say('두 줄로 보기', 'Show as a grid')),
  },
  {
    name: 'style-following-guest',
    path: '/style',
    prepare: (page, say) => press(page, say('팔로잉', 'Following'), 'tab'),
  },
  { name: 'post', as: 'buyer', path: postPath },
  {
    name: 'post-comments',
    as: 'buyer',
    path: postPath,
    prepare: (page) => press(page, /^댓글 \d|^\d+ comments?/),
  },
  { name: 'photo-viewer', path: postPath, prepare: (page) => press(page, /^사진 1\/|^Photo 1 of/) },
  { name: 'profile', as: 'buyer', path: profilePath },
  { name: 'compose', as: 'buyer', path: '/compose', prepare: writeDraft },
  {
    name: 'tag-options',
    as: 'buyer',
    path: '/compose',
    async prepare(page, say) {
      await writeDraft(page, say);
      await press(page, say('눌러서 위치', 'Tap to pin'));
      await press(page, say('태그 위치', 'Tag position'));
    },
  },
  {
    name: 'edit-post',
    as: 'buyer',
    async path(api) {
      const { id: authorId } = await api.call('GET /me');
      return `/posts/${(await api.call('GET /posts', { query: { authorId } })).items[0]?.id}/edit`;
    },
  },
  {
    name: 'product-picker',
    as: 'buyer',
    path: '/compose',
    prepare: (page, say) => press(page, say('상품 검색', 'Find a product')),
  },
  { name: 'product-posts', path: async (api) => `/products/${(await livelyPost(api)).productIds[0]}/posts` },
  { name: 'style-search', path: '/style/search' },
  { name: 'hashtag', path: `/hashtags/${encodeURIComponent('성수')}` },
  { name: 'followers', as: 'buyer', path: async (api) => `${await profilePath(api)}/followers` },
  {
    name: 'post-options',
    as: 'buyer',
    path: postPath,
    prepare: (page, say) => press(page, say('더보기', 'More options')),
  },
  { name: 'report', as: 'buyer', path: async (api) => `/report/post/${(await livelyPost(api)).id}` },
  { name: 'own-profile', as: 'seller', path: async (api) => `/people/${(await api.call('GET /me')).id}` },
  {
    name: 'my-purchases',
    as: 'buyer',
    path: '/compose',
    prepare: (page, say) => press(page, say('내 구매 상품', 'My purchases')),
  },
  { name: 'saved-posts', as: 'buyer', path: '/saved-posts' },
  { name: 'blocked-users', as: 'buyer', path: '/blocked-users' },
  { name: 'community-rules', path: '/community-rules' },
  { name: 'console-reports', as: 'staff', path: '/moderation' },
  { name: 'console-word-filter', as: 'staff', path: '/word-filter' },
] satisfies Shot[];
