create table attendances (
  application_id uuid primary key references applications,
  -- The order of approval, in which minutes count toward overtime.
  sequence bigint generated always as identity,
  worker_id uuid not null references workers,
  employer_id uuid not null references employers,
  work_date date not null,
  check_in timestamptz not null,
  check_out timestamptz not null,
  break_minutes integer not null check (break_minutes >= 0),
  worked_minutes integer not null check (worked_minutes > 0)
    generated always as (extract(epoch from check_out - check_in) / 60 - break_minutes) stored,
  night_minutes integer not null default 0,
  daily_overtime_minutes integer not null default 0,
  overtime_minutes integer not null default 0,
  extra_yen integer not null check (extra_yen >= 0),
  approved_at timestamptz not null
);
create index on attendances (worker_id, work_date);

-- A worker's latest unbroken run of work for an employer, kept to warn the office ahead.
create table employment_runs (
  worker_id uuid not null references workers,
  employer_id uuid not null references employers,
  last_worked_on date not null,
  daily_table_ends_on date not null,
  primary key (worker_id, employer_id)
);
create index on employment_runs (daily_table_ends_on, worker_id, employer_id);

create table recovery_consents (
  entry_id uuid primary key references earning_entries,
  note text not null,
  created_at timestamptz not null
);

create table payouts (
  id uuid primary key,
  kind text not null check (kind in ('same_day', 'cash')),
  status text not null check (status in ('requested', 'processing', 'paid', 'failed')),
  -- Null when staff move the money.
  provider text,
  worker_id uuid not null references workers,
  worker_name text not null,
  bank_account_id uuid references bank_accounts,
  amount_yen integer not null check (amount_yen > 0),
  tax_yen integer not null,
  fee_yen integer not null check (fee_yen >= 0),
  net_yen integer not null check (net_yen > 0)
    generated always as (amount_yen - tax_yen - fee_yen) stored,
  requested_at timestamptz not null,
  requested_on date not null,
  expected_on date not null,
  settled_at timestamptz,
  failure_reason text,
  -- The provider has said both "paid" and "failed", and staff must ask the bank.
  disputed boolean not null default false,
  check ((settled_at is not null) = (status in ('paid', 'failed'))),
  check ((failure_reason is not null) = (status = 'failed'))
);
create unique index payouts_once_a_day on payouts (worker_id, requested_on)
  where kind = 'same_day' and status <> 'failed';
create index on payouts (worker_id, id);
create index payouts_waiting on payouts (requested_at, id) where settled_at is null or disputed;
create index payouts_disputed on payouts (worker_id) where disputed;
create index payouts_settled on payouts (settled_at, id) where settled_at is not null;

-- Only tax that payroll still has to enter may change, and only before the money moves.
create trigger amounts_are_final before update on payouts for each row
  when (
    (new.amount_yen, new.fee_yen) <> (old.amount_yen, old.fee_yen)
    or (new.tax_yen <> old.tax_yen and old.status <> 'requested')
  )
  execute function refuse_change();

create table payout_items (
  payout_id uuid not null references payouts,
  entry_id uuid not null references earning_entries,
  -- False once its payout has failed.
  live boolean not null default true,
  primary key (payout_id, entry_id)
);
create unique index earnings_are_paid_once on payout_items (entry_id) where live;

create table payout_taxes (
  payout_id uuid not null references payouts,
  employer_id uuid not null references employers,
  work_date date not null,
  -- The shift whose payslip shows it.
  application_id uuid not null references applications,
  taxable_yen integer not null,
  -- Null until payroll enters it, when the daily table does not apply.
  tax_yen integer,
  primary key (payout_id, employer_id, work_date)
);
create index on payout_taxes (application_id);
create index payout_taxes_missing on payout_taxes (payout_id) where tax_yen is null;
