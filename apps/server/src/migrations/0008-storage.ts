export const storage = `
create table holidays (day date primary key, name text not null);

create sequence storage_labels start 100001;

create table storage_requests (
  id uuid primary key,
  seller_id uuid not null references users,
  label text not null unique default 'ST' || nextval('storage_labels'),
  status text not null,
  carrier text,
  tracking_number text,
  return_address jsonb not null,
  created_at timestamptz not null
);
create index on storage_requests (seller_id, id);
create index on storage_requests (status, id);
create index on storage_requests (tracking_number);

create table storage_units (
  id uuid primary key,
  request_id uuid not null references storage_requests,
  seller_id uuid not null references users,
  product_id uuid not null references products,
  size text not null,
  status text not null,
  claimed boolean not null default false,
  location text,
  stored_at timestamptz,
  fee_stopped_at timestamptz,
  notice_due_at timestamptz,
  return_address jsonb,
  return_carrier text,
  return_tracking_number text
);
create index on storage_units (seller_id, id);
create index on storage_units (request_id);
create index on storage_units (product_id, size);
create index on storage_units (notice_due_at) where notice_due_at is not null;
create index storage_units_going_back on storage_units (id)
  where status in ('returning', 'rejected') and return_tracking_number is null;

create table pending_returns (
  payment_id uuid primary key,
  unit_id uuid not null unique references storage_units,
  seller_id uuid not null,
  request_key text not null,
  storage_fee int not null,
  address jsonb not null,
  requested_at timestamptz not null
);
`;
