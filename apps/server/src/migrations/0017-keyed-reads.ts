export const keyedReads = `
-- A member's list of one status or type is one stretch of these, and the list of all merges the stretches.
drop index trades_buyer_id_created_at_id_idx, trades_seller_id_created_at_id_idx, storage_units_seller_id_id_idx,
  notifications_user_id_created_at_id_idx;
create index on trades (buyer_id, status, created_at, id);
create index on trades (seller_id, status, created_at, id);
create index on storage_units (seller_id, status, id);
create index on notifications (user_id, type, created_at, id);

-- A BRIN index sends every search through all that was written since the last vacuum.
drop index ledger_entries_posted_at_idx;
create index on ledger_entries (posted_at);

create index payouts_unpaid on payouts (seller_id) where status in ('due', 'sent', 'failed');
create index transfers_of_payout on transfers (payout_id);

-- A batch's transfers never change in number or amount.
alter table payout_batches add count int not null default 0, add total bigint not null default 0;
alter table payout_batches alter count drop default, alter total drop default;
update payout_batches set count = summed.count, total = summed.total
  from (select batch_id, count(*), sum(amount) total from transfers group by 1) summed where batch_id = id;

drop index release_events_day_idx;
create index on release_events (day, starts_at, id);
create index releases_withheld on release_events (status, day, starts_at, id) where status <> 'published';
create index release_banners on release_events (day, starts_at, id) where banner;
create index on raffle_entries (release_event_id);
create index on sent_reminders (user_id);

create index on size_listings (size, shelf_id);

drop index hashtags_post_count_idx;
create index on hashtags (post_count desc, hashtag);
`;
