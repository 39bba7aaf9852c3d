export const media = `
create table photos (
  id uuid primary key,
  owner_id uuid references users,
  visibility text not null check (visibility in ('unattached', 'public', 'private', 'discarded')),
  width int not null,
  height int not null,
  colour text not null,
  created_at timestamptz not null
);
create index on photos (owner_id);
create index on photos (created_at) where visibility in ('unattached', 'discarded');
`;
