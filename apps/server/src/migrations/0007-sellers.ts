export const sellers = `
create table sellers (
  user_id uuid primary key references users,
  penalty_points int not null default 0 check (penalty_points >= 0),
  banned_until timestamptz,
  is_storage_seller boolean not null default false
);
`;
