create table attendances (
  application_id uuid primary key references applications,
  worker_id uuid not null references workers,
  work_date date not null,
  check_in timestamptz not null,
  check_out timestamptz not null check (check_out > check_in),
  break_minutes integer not null check (break_minutes >= 0),
  worked_minutes integer not null check (worked_minutes > 0),
  night_minutes integer not null,
  daily_overtime_minutes integer not null,
  overtime_minutes integer not null,
  approved_at timestamptz not null
);
create index on attendances (worker_id, work_date);
