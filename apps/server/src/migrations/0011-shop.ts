export const shop = `
-- One narrow row per product on sale. Lists read it, so a trade never waits on a row that all sizes share.
create table product_listings (
  product_id uuid primary key,
  category text not null,
  brand_id uuid not null,
  brand_ids uuid[] not null,
  release_price int,
  release_date date,
  lowest_ask int,
  fast_ask int,
  highest_bid int,
  popularity double precision not null default 0
);
-- Every sort runs descending over a key that is never null, so one row comparison continues any page.
create index on product_listings (popularity, product_id);
create index on product_listings ((-coalesce(lowest_ask, 2000000000)), product_id);
create index on product_listings (category, (-coalesce(lowest_ask, 2000000000)), product_id);
create index on product_listings ((coalesce(highest_bid, 0)), product_id);
create index on product_listings ((coalesce(release_date - date '1900-01-01', -1)), product_id);
create index on product_listings (fast_ask) where fast_ask is not null;
create index on product_listings (popularity) where lowest_ask < release_price;
create index on product_listings using gin (brand_ids);

create index price_days_by_day on price_days (day);

-- One row, raised when popularity moves, so that every process drops the rankings that it remembers.
create table popularity_version (version bigint not null);
insert into popularity_version values (0);

-- Searches that found nothing and products that users asked for, counted without who asked.
create table demand (
  id uuid primary key,
  kind text not null check (kind in ('search', 'request')),
  key text not null,
  text text not null,
  count int not null,
  last_at timestamptz not null,
  unique (kind, key)
);
create index on demand (kind, count, id);

create table stale_listings (product_id uuid not null);

create function mark_book_listing_stale() returns trigger language plpgsql as $$
begin
  insert into stale_listings values (new.product_id);
  return null;
end $$;

create trigger mark_listing_stale after insert or update of lowest_ask, fast_ask, highest_bid, last_sale on books
  for each row execute function mark_book_listing_stale();

create function list_products() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' and exists (select from changed) then
    perform pg_advisory_xact_lock(hashtext('refresh listings'));
  end if;
  delete from product_listings using changed where product_id = changed.id and changed.archived_at is not null;
  insert into product_listings (product_id, category, brand_id, brand_ids, release_price, release_date)
    select id, category, brand_id, brand_ids, release_price, release_date from changed where archived_at is null
    on conflict (product_id) do update set (category, brand_id, brand_ids, release_price, release_date) =
      (excluded.category, excluded.brand_id, excluded.brand_ids, excluded.release_price, excluded.release_date);
  -- A product that comes back from the archive may still have quotes.
  if tg_op = 'UPDATE' then
    insert into stale_listings select id from changed where exists (select from books where product_id = changed.id);
  end if;
  return null;
end $$;

create trigger list_new_products after insert on products
  referencing new table as changed for each statement execute function list_products();
create trigger list_changed_products after update on products
  referencing new table as changed for each statement execute function list_products();
`;
