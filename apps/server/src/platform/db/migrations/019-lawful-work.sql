alter table agency add compensation_percent integer not null default 100
  check (compensation_percent between 60 and 100);

alter table workers
  add minor_documents_checked boolean not null default false,
  add card_expires_on date,
  add card_reminder_sent boolean not null default false,
  add recheck_needed boolean not null default false;
create index workers_to_remind on workers (card_expires_on)
  where card_expires_on is not null and not card_reminder_sent;

create table other_jobs (
  worker_id uuid not null references workers,
  date date not null,
  paid_minutes integer not null check (paid_minutes > 0),
  primary key (worker_id, date)
);

create table school_holidays (
  id uuid primary key,
  worker_id uuid not null references workers,
  first_day date not null,
  last_day date not null check (last_day >= first_day)
);
create index on school_holidays (worker_id, last_day);

-- The minimum wage that has come to exceed a posting's pay since it was saved.
alter table postings add overtaken_by_yen integer;
create index postings_overtaken on postings (starts_at, id) where overtaken_by_yen is not null;

alter table applications
  -- The last version of the terms whose time and place the worker agreed to.
  add accepted_version integer not null default 1,
  add awaits_acceptance boolean not null default false check (status = 'confirmed' or not awaits_acceptance),
  -- The number, in the worker's inbox, of a change or cancellation that they have not looked at.
  add unseen_sequence integer;
update applications set accepted_version = latest.version
from (select application_id, max(version) as version from booking_terms group by 1) latest
where latest.application_id = id and latest.version > 1;
create index applications_unaccepted on applications (starts_at) where awaits_acceptance;
create index applications_to_phone on applications (starts_at, id)
  where awaits_acceptance or unseen_sequence is not null;

alter table booking_terms add particulars jsonb;
update booking_terms set particulars = jsonb_build_object(
  'workerName', family_name || ' ' || given_name, 'paydayOfMonth', payday_of_month,
  'agencyName', agency.name, 'agencyPhone', agency.phone, 'compensationPercent', compensation_percent)
from applications join workers on workers.id = worker_id, agency
where applications.id = application_id;
alter table booking_terms alter particulars set not null;

alter table earning_entries
  drop amount_yen,
  drop constraint earning_entries_kind_check,
  add check (kind in ('approval', 'correction', 'reversal', 'compensation')),
  add compensation_yen integer not null default 0;
alter table earning_entries add amount_yen integer not null generated always as
  (base_yen + night_yen + overtime_yen + extra_yen + compensation_yen + transport_yen) stored;

alter table attendances
  add sent_home_early boolean not null default false,
  add breaches text[] not null default '{}';
create index attendances_in_breach on attendances (application_id) where breaches <> '{}';
