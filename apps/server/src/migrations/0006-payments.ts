export const payments = `
create table cards (
  id uuid primary key,
  user_id uuid not null references users,
  token text not null,
  brand text not null,
  last4 text not null,
  is_default boolean not null
);
create index on cards (user_id);
create unique index on cards (user_id) where is_default;

create table payments (
  id uuid primary key,
  user_id uuid not null,
  purpose text not null,
  amount int not null check (amount > 0),
  card_id uuid not null,
  card_token text not null,
  card_brand text not null,
  card_last4 text not null,
  status text not null,
  decline_reason text,
  lapses_at timestamptz,
  attempted_at timestamptz not null,
  check_at timestamptz
);
create index on payments (user_id);
create index on payments (check_at) where check_at is not null;

create table refunds (
  key text primary key,
  payment_id uuid not null references payments,
  amount int not null check (amount > 0),
  created_at timestamptz not null,
  due_at timestamptz,
  refunded_at timestamptz
);
create index on refunds (payment_id);
create index on refunds (due_at) where due_at is not null;

create table sandbox_payments (
  key text primary key,
  behaviour text not null,
  state text not null,
  amount int not null,
  refunds jsonb not null default '{}',
  lands_at timestamptz not null
);
`;
