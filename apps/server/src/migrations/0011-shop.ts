export const shop = `
-- One narrow row per product on sale. Lists read it, so a trade never waits on a row that all sizes share.
create table product_listings (
  product_id uuid primary key,
  category text not null,
  brand_id uuid not null,
  lowest_ask int,
  fast_ask int,
  highest_bid int
);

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
  delete from product_listings using changed where product_id = changed.id and changed.archived_at is not null;
  insert into product_listings (product_id, category, brand_id)
    select id, category, brand_id from changed where archived_at is null
    on conflict (product_id) do update set category = excluded.category, brand_id = excluded.brand_id;
  return null;
end $$;

create trigger list_new_products after insert on products
  referencing new table as changed for each statement execute function list_products();
create trigger list_changed_products after update on products
  referencing new table as changed for each statement execute function list_products();
`;
