export const catalog = `
create table brands (
  id uuid primary key,
  name_ko text,
  name_en text,
  logo_url text,
  archived_at timestamptz,
  check (coalesce(name_ko, name_en) is not null)
);

create table products (
  id uuid primary key,
  brand_id uuid not null references brands,
  collaborator_ids uuid[] not null default '{}',
  brand_ids uuid[] generated always as (array_prepend(brand_id, collaborator_ids)) stored,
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
create index products_archived on products (id) where archived_at is not null;

-- The files that imports have given a product, so that importing one again adds nothing.
create table imported_photos (
  product_id uuid not null references products,
  digest text not null,
  primary key (product_id, digest)
);

-- Tokens are made by the server and never by a text search parser. Archived products have no row.
create table product_search (
  product_id uuid primary key,
  ko_length smallint,
  en_length smallint,
  keys text not null,
  tokens tsvector not null
);
create index product_search_tokens on product_search using gin (tokens);

-- Every word of every name, for mending a query.
create table search_words (
  word text primary key,
  uses int not null,
  spelling text not null,
  slips text[] not null
);
create index on search_words using gin (slips) with (fastupdate = off);
create index on search_words using gin (spelling gin_trgm_ops) with (fastupdate = off);

create table search_aliases (id uuid primary key, words text[] not null);

-- One row. It orders catalog writes, and tells every process when what it worked out from the catalog is old.
create table catalog_version (version bigint not null);
insert into catalog_version values (0);

create function bump_catalog_version() returns trigger language plpgsql as $$
begin
  update catalog_version set version = version + 1;
  return null;
end $$;

create trigger bump_version before insert or update on brands execute function bump_catalog_version();
create trigger bump_version before insert or update on products execute function bump_catalog_version();
create trigger bump_version before insert or update or delete on search_aliases
  execute function bump_catalog_version();
`;
