-- The books of the simulated payout provider. Nothing else reads them.
create table simulated_transfers (
  payout_id uuid primary key,
  net_yen integer not null,
  outcome text not null check (outcome in ('paid', 'failed', 'stalled', 'stopped')),
  answers_at timestamptz not null,
  reported boolean not null default false
);
create index on simulated_transfers (answers_at) where not reported and outcome in ('paid', 'failed');
