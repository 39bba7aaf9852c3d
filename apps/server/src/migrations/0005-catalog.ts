export const catalog = `
create table brands (
  id uuid primary key,
  name_ko text,
  name_en text,
  logo_url text,
  check (coalesce(name_ko, name_en) is not null)
);

create table products (
  id uuid primary key,
  brand_id uuid not null references brands,
  name_ko text,
  name_en text,
  aliases text[] not null default '{}',
  model_numbers text[] not null default '{}',
  category text not null,
  release_price int,
  release_date date,
  image_urls text[] not null default '{}',
  sizes text[] not null,
  facts jsonb not null default '{}',
  created_at timestamptz not null,
  archived_at timestamptz,
  check (coalesce(name_ko, name_en) is not null)
);
create index on products (brand_id);
`;
