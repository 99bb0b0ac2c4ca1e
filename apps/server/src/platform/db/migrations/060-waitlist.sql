alter table held_times
  drop constraint held_times_kind_check,
  add check (kind in ('shift', 'training', 'offer'));

-- Both are counted on the posting's row, so that its lock orders joining against freeing a slot.
alter table postings
  add in_line integer not null default 0 check (in_line >= 0),
  -- Slots counted in `filled` that are about to be offered, and that no passer-by may take.
  add kept_for_line integer not null default 0 check (kept_for_line >= 0);

create table waitlist_entries (
  -- The order of the line.
  sequence bigint generated always as identity,
  posting_id uuid not null references postings,
  worker_id uuid not null references workers,
  -- Set while the worker holds an offer.
  offer_expires_at timestamptz,
  primary key (worker_id, posting_id)
);
create index on waitlist_entries (posting_id, sequence);
create index on waitlist_entries (offer_expires_at) where offer_expires_at is not null;

create table calendar_feeds (
  worker_id uuid primary key references accounts,
  token_hash text not null unique
);
