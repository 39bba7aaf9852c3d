export const releases = `
create table release_events (
  id uuid primary key,
  product_id uuid not null references products,
  retailer_name text not null,
  draw_type text not null,
  day date not null,
  starts_at timestamptz,
  closes_at timestamptz,
  results_at timestamptz,
  url text,
  banner boolean not null default false,
  status text not null,
  publish_at timestamptz,
  published_at timestamptz,
  moved_at timestamptz,
  previous_day date,
  previous_starts_at timestamptz,
  revision int not null default 0,
  alert_count int not null default 0,
  updated_at timestamptz not null
);
create index on release_events (day);
create index on release_events (product_id, day);
create index on release_events (publish_at) where status = 'draft';
create unique index release_listed_once on release_events (product_id, lower(retailer_name), day, starts_at)
  nulls not distinct where status <> 'cancelled';

create table release_alerts (
  release_event_id uuid not null references release_events,
  user_id uuid not null references users,
  created_at timestamptz not null,
  primary key (release_event_id, user_id)
);
create index on release_alerts (user_id);

create table raffle_entries (
  user_id uuid not null references users,
  release_event_id uuid not null references release_events,
  outcome text not null,
  primary key (user_id, release_event_id)
);

-- One row for a message to a release's whole audience, so moving a release costs the same however many watch it.
create table release_notices (
  release_event_id uuid not null references release_events,
  kind text not null,
  due_at timestamptz not null,
  expires_at timestamptz not null,
  reached_user_id uuid,
  primary key (release_event_id, kind)
);
create index on release_notices (due_at);

-- Outlives the alert, so that turning one off and on never repeats a reminder.
create table sent_reminders (
  release_event_id uuid not null,
  kind text not null,
  user_id uuid not null,
  sent_at timestamptz not null,
  primary key (release_event_id, kind, user_id)
);

create table brand_follows (
  brand_id uuid not null references brands,
  user_id uuid not null references users,
  primary key (brand_id, user_id)
);
create index on brand_follows (user_id, brand_id);

create table release_calendars (
  id uuid primary key,
  user_id uuid not null unique references users,
  language text not null
);
`;
