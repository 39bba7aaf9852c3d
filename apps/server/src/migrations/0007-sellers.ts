export const sellers = `
create table sellers (
  user_id uuid primary key references users,
  penalty_points int not null default 0 check (penalty_points >= 0),
  banned_until timestamptz,
  is_storage_seller boolean not null default false
);
create index on sellers (banned_until) where banned_until is not null;

create table ledger_entries (
  key text not null,
  account text not null,
  amount bigint not null check (amount <> 0),
  ref_id uuid not null,
  posted_at timestamptz not null,
  primary key (key, account)
);
create index on ledger_entries using brin (posted_at);

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'the ledger is append-only';
end $$;
create trigger append_only before update or delete on ledger_entries
  for each statement execute function refuse_ledger_change();

create table payout_accounts (
  id uuid primary key,
  user_id uuid not null unique references users,
  bank_code text not null,
  sealed_number text not null,
  account_number_masked text not null,
  holder_name text not null,
  verified boolean not null
);
create index on payout_accounts (id) where not verified;

create table seller_balances (seller_id uuid primary key references users, owed bigint not null check (owed >= 0));
create index on seller_balances (owed) where owed > 0;

create table debts (
  id uuid primary key,
  seller_id uuid not null references users,
  amount bigint not null,
  reason text not null,
  ref_id uuid not null,
  created_at timestamptz not null
);
create index on debts (seller_id, id);

create table debt_payments (
  payment_id uuid primary key,
  seller_id uuid not null unique references users,
  request_key text not null,
  amount bigint not null
);
`;
