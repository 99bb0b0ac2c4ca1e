create table point_balances (
  worker_id uuid primary key references accounts,
  balance integer not null check (balance >= 0)
);

create table point_entries (
  id uuid primary key,
  worker_id uuid not null references point_balances,
  delta integer not null check (delta <> 0),
  source text not null check (source in ('video', 'quiz', 'exchange', 'adjust')),
  ref_id uuid,
  reason text,
  created_at timestamptz not null
);
create index on point_entries (worker_id, id);
