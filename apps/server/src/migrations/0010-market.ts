export const market = `
create table books (
  id bigint generated always as identity primary key,
  product_id uuid not null references products,
  size text not null,
  lowest_ask int,
  fast_ask int,
  highest_bid int,
  last_sale int,
  version bigint not null default 0,
  unique (product_id, size)
) with (fillfactor = 70);
`;
