export const wishes = `
create table wishes (
  id uuid primary key,
  user_id uuid not null references users,
  product_id uuid not null references products,
  size text,
  target_price int,
  -- Set once the owner is told that an ask reached the target, so that one target speaks once.
  target_reached_at timestamptz,
  created_at timestamptz not null,
  unique nulls not distinct (user_id, product_id, size)
);
create index on wishes (user_id, id);
create index on wishes (product_id);
create index on wishes (created_at);
create index wishes_waiting on wishes (product_id) where target_price is not null and target_reached_at is null;

-- The week's biggest rises and falls, rewritten by a sweep.
create table price_moves (
  product_id uuid primary key,
  change_percent double precision not null,
  sales int not null
);

-- A model's colourways are neighbours in this order.
create index on products (brand_id, category, (coalesce(name_en, name_ko) collate "C"), id);
`;
