export const notifications = `
create table notifications (
  id uuid primary key,
  user_id uuid not null,
  type text not null,
  kind text not null,
  ref_id text not null,
  data jsonb not null,
  merge_key text,
  count int not null default 1,
  read boolean not null default false,
  send_due_at timestamptz,
  send_attempts int not null default 0,
  created_at timestamptz not null
);
create index on notifications (user_id, created_at, id);
create unique index on notifications (user_id, merge_key) where merge_key is not null and not read;
create index on notifications (user_id, type) where not read;
create index on notifications ((data ->> 'actorId')) where data ->> 'actorId' is not null;
create index on notifications (send_due_at) where send_due_at is not null;

create table muted_notifications (user_id uuid not null references users, type text not null, primary key (user_id, type));
`;
