export const style = `
create table style_members (
  user_id uuid primary key references users,
  terms_accepted_at timestamptz,
  suspended boolean not null default false
);
create index on style_members (user_id) where suspended;
create index on users (nickname_key collate "C");

create table posts (
  seq bigint generated always as identity primary key,
  id uuid not null unique,
  author_id uuid not null references users,
  photos jsonb not null,
  caption text not null,
  like_count int not null default 0,
  comment_count int not null default 0,
  likes_by_others int not null default 0,
  other_commenters int not null default 0,
  moderated boolean not null default false,
  author_hidden boolean not null default false,
  hidden boolean not null generated always as (moderated or author_hidden) stored,
  edited boolean not null default false,
  created_at timestamptz not null,
  -- The logarithm of a score that halves each day. Time passing never reorders it, so it can be indexed.
  heat float8 not null generated always as (
    ln(1.0::float8 + likes_by_others + 2 * other_commenters) / ln(2.0::float8)
    + date_part('epoch', created_at at time zone 'UTC') / 86400) stored
);
create index on posts (author_id, seq) include (hidden);
create index on posts (heat) where not hidden;

create table popular_editions (
  id bigint generated always as identity primary key,
  post_seqs bigint[] not null,
  replaced_at timestamptz
);

create table post_tags (
  post_seq bigint not null references posts on delete cascade,
  product_id uuid not null references products,
  position int not null,
  pin jsonb,
  purchased_size text,
  fit text check (fit is null or purchased_size is not null),
  primary key (post_seq, product_id)
);
create index on post_tags (product_id, post_seq);
create index on post_tags (product_id) where fit is not null;

create table post_hashtags (
  hashtag text collate "C" not null,
  post_seq bigint not null references posts on delete cascade,
  primary key (hashtag, post_seq)
);
create index on post_hashtags (post_seq);

create table hashtags (hashtag text collate "C" primary key, post_count int not null);
create index on hashtags (post_count);

create table post_likes (
  post_seq bigint not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_seq, user_id)
);
create index on post_likes (user_id);

create table post_saves (
  post_seq bigint not null references posts on delete cascade,
  user_id uuid not null references users,
  seq bigint generated always as identity,
  primary key (post_seq, user_id)
);
create index on post_saves (user_id, seq);

create table comments (
  id uuid primary key,
  seq bigint generated always as identity,
  post_seq bigint not null references posts on delete cascade,
  parent_id uuid references comments on delete cascade,
  author_id uuid not null references users,
  text text not null,
  moderated boolean not null default false,
  author_hidden boolean not null default false,
  hidden boolean not null generated always as (moderated or author_hidden) stored,
  created_at timestamptz not null
);
create index on comments (post_seq, seq);
create index on comments (parent_id, seq) where parent_id is not null;
create index on comments (author_id);

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users,
  seq bigint generated always as identity,
  primary key (follower_id, followee_id)
);
create index on follows (follower_id, seq);
create index on follows (followee_id, seq);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  seq bigint generated always as identity,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

-- Likes and follows that were already announced, so that toggling one does not notify again.
create table announced_reactions (
  actor_id uuid not null,
  subject_id uuid not null,
  created_at timestamptz not null,
  primary key (actor_id, subject_id)
);
create index on announced_reactions (created_at);

create table moderation_cases (
  id uuid primary key,
  subject text not null,
  author_id uuid not null references users,
  post_id uuid references posts (id) on delete cascade,
  comment_id uuid references comments on delete cascade,
  status text not null,
  updated_at timestamptz not null
);
create index on moderation_cases (status, updated_at, id);
create index on moderation_cases (author_id);
create index on moderation_cases (post_id);
create index on moderation_cases (comment_id);

create table reports (
  case_id uuid not null references moderation_cases on delete cascade,
  reporter_id uuid not null references users,
  reason text not null,
  note text not null,
  created_at timestamptz not null,
  primary key (case_id, reporter_id)
);
create index on reports (reporter_id);

create table blocked_words (id uuid primary key, word text not null unique);
insert into blocked_words select gen_random_uuid(), unnest(array['씨발', '병신', '개새끼', 'fuck']);
`;
