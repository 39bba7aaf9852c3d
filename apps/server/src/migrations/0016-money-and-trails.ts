export const moneyAndTrails = `
alter table storage_units add fee_paid int not null default 0 check (fee_paid >= 0);
update storage_units set fee_paid = paid from (
  select storage_unit_id, sum(buyer_fee + seller_fee + storage_fee - coalesce(reversal.amount, 0)) as paid
  from trades
  join ledger_entries escrow on (escrow.key, escrow.account) = ('reverse:' || id, 'escrow')
  left join ledger_entries reversal on (reversal.key, reversal.account) = ('reverse:' || id, 'fees')
  where status = 'cancelled' and storage_unit_id is not null group by 1
) cancelled where id = storage_unit_id and status in ('stored', 'listed');

update checkouts
set intent = (intent - 'unit') || jsonb_strip_nulls(jsonb_build_object('unitId', intent #> '{unit,id}', 'askId', intent #> '{unit,askId}'))
where intent -> 'unit' is not null;

alter table payments add giving_back_since timestamptz;
update payments set giving_back_since = attempted_at where status = 'voiding';
create index open_holds on payments (amount) where status = 'held';

create index on notifications (created_at);

alter table users add records_kept_until timestamptz;
update users set records_kept_until = deleted_at + interval '5 years' where deleted_at is not null;
create index on users (records_kept_until) where records_kept_until is not null;
`;
