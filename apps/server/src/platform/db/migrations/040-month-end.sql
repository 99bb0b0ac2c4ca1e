-- It has no row until payroll enters one.
create table originator (
  id uuid primary key,
  client_code text not null,
  client_name text not null,
  bank_code text not null,
  branch_code text not null,
  type text not null,
  number text not null,
  line_end text not null
);
create unique index originator_is_single on originator ((true));

create table month_closes (
  id uuid primary key,
  -- Its first day.
  month date not null unique,
  status text not null check (status in ('running', 'stopped', 'closed', 'reopened')),
  -- A run walks the workers in the order of their ids.
  last_worker_id uuid,
  workers_done integer not null,
  workers_in_all integer not null
);
create unique index one_close_runs_at_a_time on month_closes ((true)) where status = 'running';

create table bank_files (
  id uuid primary key,
  close_id uuid not null references month_closes,
  status text not null check (status in ('building', 'ready', 'settling', 'settled', 'void')),
  transfer_on date not null,
  -- Set when the whole file is marked as failed.
  failure_reason text,
  created_at timestamptz not null
);
create index on bank_files (close_id);

create table left_overs (
  close_id uuid not null references month_closes,
  worker_id uuid not null references workers,
  reason text not null check (reason in ('no_account', 'account', 'tax', 'dispute')),
  amount_yen integer not null,
  primary key (close_id, worker_id)
);

create table ledger_sexes (
  worker_id uuid primary key references workers,
  sex text not null check (sex in ('female', 'male'))
);

-- One column, so a transfer cannot be in two files.
alter table payouts
  add bank_file_id uuid references bank_files,
  drop constraint payouts_kind_check,
  add check (kind in ('same_day', 'cash', 'payday'));
create index on payouts (bank_file_id, id) where bank_file_id is not null;
create index payouts_to_file on payouts (worker_id) where kind = 'payday' and status = 'requested';
drop index payouts_waiting;
create index payouts_waiting on payouts (requested_at, id)
  where settled_at is null and bank_file_id is null or disputed;

create index on earning_entries (work_date);
create index on attendances (work_date);

alter table postings add opened_at timestamptz not null default now();
