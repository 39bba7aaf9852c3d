export const accounts = `
create table users (
  id uuid primary key,
  nickname text not null,
  nickname_key text not null constraint nickname_unique unique,
  email text constraint email_unique unique,
  phone text constraint phone_unique unique,
  password_hash text,
  photo_url text,
  bio text not null default '',
  language text not null default 'ko',
  roles text[] not null default '{}',
  created_at timestamptz not null,
  deleted_at timestamptz
);
create index on users (nickname_key text_pattern_ops);
create index on users (email text_pattern_ops);
create index on users (id) where roles <> '{}';

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  refresh_digest text not null,
  previous_refresh_digest text,
  rotated_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (rotated_at);

create table access_tokens (
  digest text primary key,
  session_id uuid not null references sessions on delete cascade,
  expires_at timestamptz not null
);
create index on access_tokens (session_id);
create index on access_tokens (expires_at);

create table one_time_codes (
  subject text primary key,
  signature text not null,
  tries int not null,
  expires_at timestamptz not null
);

create table addresses (
  id uuid primary key,
  user_id uuid not null references users,
  recipient text not null,
  phone text not null,
  postcode text not null,
  line1 text not null,
  line2 text not null,
  is_default boolean not null
);
create index on addresses (user_id);
create unique index on addresses (user_id) where is_default;
`;
