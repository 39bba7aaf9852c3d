export const platform = `
create extension if not exists pg_trgm;

create table store_facts (name text primary key, value text not null);

create table request_keys (
  user_id uuid not null,
  key text not null,
  fingerprint text not null,
  status int,
  body jsonb,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on request_keys using brin (created_at);

create table rate_limits (subject text primary key, attempts int not null, resets_at timestamptz not null);

create table staff_actions (
  id uuid primary key,
  staff_id uuid not null,
  action text not null,
  subject_id text,
  details jsonb not null,
  created_at timestamptz not null
);
create index on staff_actions (subject_id, id);
`;
