create extension if not exists btree_gist;

create table held_times (
  worker_id uuid not null references workers,
  kind text not null check (kind in ('shift', 'training')),
  subject_id uuid not null,
  date date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  paid_minutes integer not null check (paid_minutes >= 0),
  primary key (worker_id, subject_id),
  constraint held_times_never_overlap
    exclude using gist (worker_id with =, tstzrange(starts_at, ends_at) with &&)
);
create index on held_times (worker_id, date);
