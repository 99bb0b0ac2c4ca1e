create table earning_entries (
  id uuid primary key,
  kind text not null check (kind in ('approval', 'correction', 'reversal')),
  application_id uuid not null references applications,
  worker_id uuid not null references workers,
  -- A wage record must name its worker for longer than an account need exist.
  worker_name text not null,
  employer_id uuid not null references employers,
  work_date date not null,
  daily_pay_ok boolean not null,
  -- The times as they stood with this entry. A reversal has none.
  check_in timestamptz,
  check_out timestamptz,
  break_minutes integer,
  reason text,
  base_yen integer not null,
  night_yen integer not null,
  overtime_yen integer not null,
  extra_yen integer not null,
  transport_yen integer not null,
  amount_yen integer not null
    generated always as (base_yen + night_yen + overtime_yen + extra_yen + transport_yen) stored,
  created_at timestamptz not null
);
create index on earning_entries (application_id);
create index on earning_entries (worker_id, work_date, application_id);

create trigger append_only before update or delete on earning_entries
  for each row execute function refuse_change();
