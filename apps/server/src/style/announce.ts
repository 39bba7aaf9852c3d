import type { ReportSubject } from '@hanjeong/contract';
import { after, DAY } from '@hanjeong/rules';
import { notice, notificationKind, notify } from '../notifications/index.ts';
import type { Context } from '../platform/context.ts';

const REANNOUNCED_AFTER = 30 * DAY;

/** The id lets an account's deletion find the notifications that name it. */
interface Actor {
  actorId: string;
  nickname: string;
}

const toPost = (postId: string) => `/posts/${postId}`;
const koreanGroup = ({ nickname }: Actor, count: number) =>
  count > 1 ? `${nickname}님 외 ${count - 1}명이` : `${nickname}님이`;
const englishGroup = ({ nickname }: Actor, count: number) =>
  count > 1 ? `${nickname} and ${count - 1} ${count === 2 ? 'other' : 'others'}` : nickname;

// No notification quotes a comment, which may be hidden or deleted before it is read.
const KINDS = {
  liked: notificationKind<Actor>({
    kind: 'post_liked',
    type: 'style',
    link: toPost,
    word: {
      ko: (actor, count) => ['새 좋아요', `${koreanGroup(actor, count)} 내 스타일을 좋아해요.`],
      en: (actor, count) => ['New like', `${englishGroup(actor, count)} liked your post.`],
    },
  }),
  followed: notificationKind<Actor>({
    kind: 'followed',
    type: 'style',
    link: (_, { actorId }) => `/people/${actorId}`,
    word: {
      ko: (actor, count) => ['새 팔로워', `${koreanGroup(actor, count)} 나를 팔로우해요.`],
      en: (actor, count) => ['New follower', `${englishGroup(actor, count)} started following you.`],
    },
  }),
  commented: notificationKind<Actor>({
    kind: 'post_commented',
    type: 'style',
    link: toPost,
    word: {
      ko: ({ nickname }, count) => [
        count > 1 ? `새 댓글 ${count}개` : '새 댓글',
        `${nickname}님이 내 스타일에 댓글을 남겼어요.`,
      ],
      en: ({ nickname }, count) => [
        count > 1 ? `${count} new comments` : 'New comment',
        `${nickname} commented on your post.`,
      ],
    },
  }),
  replied: notificationKind<Actor>({
    kind: 'comment_replied',
    type: 'style',
    link: toPost,
    word: {
      ko: ({ nickname }, count) => [
        count > 1 ? `새 답글 ${count}개` : '새 답글',
        `${nickname}님이 내 댓글에 답글을 남겼어요.`,
      ],
      en: ({ nickname }, count) => [
        count > 1 ? `${count} new replies` : 'New reply',
        `${nickname} replied to your comment.`,
      ],
    },
  }),
};

const HIDDEN_WORDS: Record<ReportSubject, [ko: string, en: string]> = {
  post: ['내 게시물이 숨겨졌어요', 'Your post was hidden'],
  comment: ['내 댓글이 숨겨졌어요', 'Your comment was hidden'],
  user: ['스타일 활동이 제한되었어요', 'Your style activity is suspended'],
};

const contentHidden = notificationKind<{ subject: ReportSubject }>({
  kind: 'style_hidden',
  type: 'style',
  link: () => '/community-rules',
  word: {
    ko: ({ subject }) => [HIDDEN_WORDS[subject][0], '커뮤니티 이용 규칙에 맞지 않아 운영자가 조치했어요.'],
    en: ({ subject }) => [HIDDEN_WORDS[subject][1], 'A moderator found that it breaks the community rules.'],
  },
});

export const announceHiding = (ctx: Context, userId: string, subject: ReportSubject, refId: string) =>
  notify(ctx, [notice(contentHidden, { userId, refId, data: { subject } })]);

/** Tells a member what another did to their post or profile. Unread ones about the same subject merge. */
export async function announce(
  ctx: Context,
  what: keyof typeof KINDS,
  { actorId, userId, subjectId }: { actorId: string; userId: string; subjectId: string },
): Promise<void> {
  if (actorId === userId) return;
  if (what === 'liked' || what === 'followed') {
    const { numInsertedOrUpdatedRows: isFirst } = await ctx.db
      .insertInto('announcedReactions')
      .values({ actorId, subjectId, createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (!isFirst) return;
  }
  const { nickname } = await ctx.db
    .selectFrom('users')
    .select('nickname')
    .where('id', '=', actorId)
    .executeTakeFirstOrThrow();
  const refId = what === 'followed' ? actorId : subjectId;
  await notify(ctx, [
    notice(KINDS[what], { userId, refId, data: { actorId, nickname }, mergeKey: `${what}:${subjectId}` }),
  ]);
}

export const forgetOldReactions = ({ db, clock }: Context) =>
  db
    .deleteFrom('announcedReactions')
    .where('createdAt', '<', after(clock.now(), -REANNOUNCED_AFTER))
    .execute();
