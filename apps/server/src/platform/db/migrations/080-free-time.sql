-- One row a worker, since search reads it whole.
create table free_times (
  worker_id uuid primary key references workers,
  weekly_hours jsonb not null check (jsonb_array_length(weekly_hours) = 7),
  busy_blocks jsonb not null
);
