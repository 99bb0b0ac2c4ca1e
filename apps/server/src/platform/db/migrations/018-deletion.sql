alter table accounts add deleted_at timestamptz;
alter table workers add deleted boolean not null default false;

create index on outbox (recipient);
create index on payouts (bank_account_id);
