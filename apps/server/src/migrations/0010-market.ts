export const market = `
create table books (
  id bigint generated always as identity primary key,
  product_id uuid not null references products,
  size text not null,
  lowest_ask int,
  fast_ask int,
  highest_bid int,
  quotes_expire_at timestamptz,
  last_sale int,
  last_sale_at timestamptz,
  previous_sale int,
  version bigint not null default 0,
  unique (product_id, size)
) with (fillfactor = 70);

create sequence order_turns;

create table orders (
  id uuid primary key,
  side text not null check (side in ('ask', 'bid')),
  user_id uuid not null references users,
  book_id bigint not null references books,
  product_id uuid not null,
  size text not null,
  price int not null,
  rank int not null generated always as (case side when 'ask' then price else -price end) stored,
  turn bigint not null default nextval('order_turns'),
  status text not null default 'active',
  cancel_reason text,
  claimed boolean not null default false,
  address jsonb,
  storage_unit_id uuid references storage_units,
  payment_id uuid references payments,
  renew_at timestamptz,
  trade_id uuid,
  nudged_at timestamptz,
  expires_in_days int not null,
  expires_at timestamptz not null,
  created_at timestamptz not null,
  check ((side = 'bid') = (payment_id is not null))
) with (fillfactor = 85);
create index on orders (book_id, side, rank, turn) where status = 'active';
create index on orders (book_id, rank, turn) where status = 'active' and storage_unit_id is not null;
create unique index on orders (storage_unit_id) where status = 'active' and storage_unit_id is not null;
create index on orders (user_id, side, status, id);
create index on orders (expires_at) where status = 'active';
create index on orders (renew_at) where status = 'active' and renew_at is not null;

create view asks as
  select id, user_id as seller_id, product_id, size, price, status, claimed, storage_unit_id, expires_at, created_at
  from orders where side = 'ask';
create view bids as
  select id, user_id as buyer_id, product_id, size, price, status, claimed, payment_id, expires_at, created_at
  from orders where side = 'bid';

create table checkouts (
  payment_id uuid primary key,
  book_id bigint not null,
  order_id uuid not null,
  user_id uuid not null,
  request_key text,
  intent jsonb not null
);

-- Sales are made and voided without the book's lock. Each leaves a row here until its book has taken it in.
create table unquoted_sales (product_id uuid not null, size text not null)
  with (autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000);
create index on unquoted_sales (product_id);

create function note_new_sales() returns trigger language plpgsql as $$
begin
  insert into unquoted_sales select distinct product_id, size from added;
  return null;
end $$;
create trigger note_new_sales after insert on price_ticks
  referencing new table as added for each statement execute function note_new_sales();

create function note_voided_sale() returns trigger language plpgsql as $$
begin
  insert into unquoted_sales values (new.product_id, new.size);
  return null;
end $$;
create trigger note_voided_sale after update of voided on price_ticks
  for each row when (new.voided <> old.voided) execute function note_voided_sale();

create index archived_products on products (id) where archived_at is not null;
`;
