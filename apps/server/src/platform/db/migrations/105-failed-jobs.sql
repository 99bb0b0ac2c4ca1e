-- The queue forgets a job a week after its last try. A row here stays until it is dealt with.
create table failed_jobs (
  id uuid primary key,
  name text not null,
  subject_id uuid not null,
  reason text not null,
  tries integer not null,
  given_up boolean not null,
  since timestamptz not null
);
create index on failed_jobs (since, id);
