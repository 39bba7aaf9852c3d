const addToPriceDays = (ticks: string) => `insert into price_days as known
    select product_id, (traded_at at time zone interval '9 hours')::date, size, count(*), sum(price)
    from ${ticks} ticks where not voided group by 1, 2, 3
    on conflict (product_id, day, size) do update
      set sales = known.sales + excluded.sales, turnover = known.turnover + excluded.turnover`;

export const trades = `
create sequence trade_numbers start 10000001;

create table trades (
  id uuid primary key,
  number text not null unique default 'HJ' || nextval('trade_numbers'),
  status text not null,
  product_id uuid not null,
  size text not null,
  buyer_id uuid not null references users,
  seller_id uuid not null references users,
  ask_id uuid,
  bid_id uuid,
  payment_id uuid not null,
  storage_unit_id uuid,
  price int not null,
  buyer_fee int not null,
  shipping_fee int not null,
  seller_rate int not null,
  seller_fee int not null,
  storage_fee int not null default 0,
  refund int,
  address jsonb not null,
  return_address jsonb not null,
  ships_on date,
  promised_date date,
  seller_ship_deadline timestamptz,
  next_check_at timestamptz,
  overdue_at timestamptz,
  inbound_carrier text,
  inbound_tracking text,
  outbound_carrier text,
  outbound_tracking text,
  return_status text,
  return_carrier text,
  return_tracking text,
  cancel_cause text,
  cancel_reason text,
  penalized boolean not null default false,
  created_at timestamptz not null,
  tracked_at timestamptz,
  received_at timestamptz,
  shipped_at timestamptz,
  ended_at timestamptz,
  updated_at timestamptz not null,
  check (buyer_id <> seller_id)
);
create index on trades (buyer_id, created_at, id);
create index on trades (seller_id, created_at, id);
create index trades_open on trades (status, created_at, id) where ended_at is null;
create index trades_going_back on trades (created_at, id) where return_status = 'due';
create index on trades (next_check_at) where next_check_at is not null;
create index on trades (inbound_tracking) where inbound_tracking is not null;
create index on trades (outbound_tracking) where outbound_tracking is not null;
create index on trades (return_tracking) where return_tracking is not null;

create table inspections (
  id uuid primary key,
  trade_id uuid unique references trades,
  storage_unit_id uuid unique,
  inspector_id uuid not null references users,
  result text not null,
  checklist jsonb not null,
  reason text,
  photo_urls text[] not null,
  inspected_at timestamptz not null,
  check (num_nonnulls(trade_id, storage_unit_id) = 1)
);

create table price_ticks (
  id bigint generated always as identity primary key,
  product_id uuid not null,
  size text not null,
  price int not null,
  traded_at timestamptz not null,
  trade_id uuid,
  voided boolean not null default false
);
create index on price_ticks (product_id, size, traded_at, id) where not voided;
create index on price_ticks (product_id, traded_at, id) where not voided;

-- Charts read these sums, so their cost does not grow with the number of sales.
create table price_days (
  product_id uuid not null,
  day date not null,
  size text not null,
  sales int not null,
  turnover bigint not null,
  primary key (product_id, day, size)
) with (fillfactor = 85);

create function add_loaded_to_price_days() returns trigger language plpgsql as $$
begin
  ${addToPriceDays('(select * from added where trade_id is null)')};
  return null;
end $$;
create trigger add_loaded_to_price_days after insert on price_ticks
  referencing new table as added for each statement execute function add_loaded_to_price_days();

-- A book's sales all meet at one row of sums. Changing it at commit makes it their last lock, and a short one.
create function add_to_price_days() returns trigger language plpgsql as $$
begin
  ${addToPriceDays('(select new.*)')};
  return null;
end $$;
create constraint trigger add_to_price_days after insert on price_ticks initially deferred
  for each row when (new.trade_id is not null) execute function add_to_price_days();

create function take_from_price_days() returns trigger language plpgsql as $$
begin
  update price_days set sales = sales - 1, turnover = turnover - new.price
    where (product_id, day, size) = (new.product_id, (new.traded_at at time zone interval '9 hours')::date, new.size);
  return null;
end $$;
create constraint trigger take_from_price_days after update of voided on price_ticks initially deferred
  for each row when (new.voided and not old.voided) execute function take_from_price_days();

create table payouts (
  id uuid primary key,
  trade_id uuid not null unique references trades,
  seller_id uuid not null references users,
  amount int not null check (amount >= 0),
  owed_deducted int not null,
  status text not null,
  failure_reason text,
  created_at timestamptz not null,
  paid_at timestamptz
);
create index on payouts (seller_id, id);
create index on payouts (status, id) where status in ('due', 'sent', 'failed');

create table payout_batches (id uuid primary key, number int not null unique, created_at timestamptz not null);

-- Each holds its own copy of the account, so a batch's file never changes.
create table transfers (
  id uuid primary key,
  batch_id uuid not null references payout_batches,
  payout_id uuid not null references payouts,
  account_id uuid not null,
  bank_code text not null,
  sealed_number text not null,
  account_number_masked text not null,
  holder_name text not null,
  amount int not null,
  status text not null
);
create index on transfers (batch_id, id);
create unique index on transfers (payout_id) where status <> 'failed';
create index on transfers (batch_id) where status = 'sent';
`;
