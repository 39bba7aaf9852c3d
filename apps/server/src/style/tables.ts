import type { ModerationCase, Photo, PostPin, ReportSubject } from '@hanjeong/contract';
import type { Fit, ReportReason } from '@hanjeong/rules';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { Json } from '../platform/database/tables.ts';

/** Two causes are kept apart, so that restoring a user does not bring back what was hidden by itself. */
interface Hideable {
  moderated: Generated<boolean>;
  authorHidden: Generated<boolean>;
  hidden: GeneratedAlways<boolean>;
}

declare module '../platform/database/tables.ts' {
  interface Tables {
    styleMembers: { userId: string; termsAcceptedAt: Date | null; suspended: Generated<boolean> };
    posts: Hideable & {
      /** The order of publishing. Other tables and cursors refer to it. */
      seq: GeneratedAlways<number>;
      id: string;
      authorId: string;
      photos: Json<Photo[]>;
      caption: string;
      likeCount: Generated<number>;
      commentCount: Generated<number>;
      likesByOthers: Generated<number>;
      otherCommenters: Generated<number>;
      edited: Generated<boolean>;
      createdAt: Date;
      heat: GeneratedAlways<number>;
    };
    popularEditions: { id: GeneratedAlways<number>; postSeqs: number[]; replacedAt: Date | null };
    postTags: {
      postSeq: number;
      productId: string;
      position: number;
      pin: ColumnType<PostPin | null, string | null, never>;
      purchasedSize: string | null;
      fit: Fit | null;
    };
    /** Of visible posts only. */
    postHashtags: { hashtag: string; postSeq: number };
    hashtags: { hashtag: string; postCount: number };
    postLikes: { postSeq: number; userId: string };
    postSaves: { postSeq: number; userId: string; seq: GeneratedAlways<number> };
    comments: Hideable & {
      id: string;
      seq: GeneratedAlways<number>;
      postSeq: number;
      parentId: string | null;
      authorId: string;
      text: string;
      createdAt: Date;
    };
    follows: { followerId: string; followeeId: string; seq: GeneratedAlways<number> };
    blocks: { blockerId: string; blockedId: string; seq: GeneratedAlways<number> };
    announcedReactions: { actorId: string; subjectId: string; createdAt: Date };
    moderationCases: {
      id: string;
      subject: ReportSubject;
      authorId: string;
      postId: string | null;
      commentId: string | null;
      status: ModerationCase['status'];
      updatedAt: Date;
    };
    reports: { caseId: string; reporterId: string; reason: ReportReason; note: string; createdAt: Date };
  }
}
