alter table agency add auto_approve boolean not null default false;

alter table venues add version integer not null default 1;

alter table postings add auto_confirm text not null default 'off' check (auto_confirm in ('off', 'regulars', 'all'));

alter table workers
  add suspended_until date,
  add suspension_reason text,
  add check ((suspended_until is null) = (suspension_reason is null));

alter table applications
  add reconfirmation text check (reconfirmation in ('asked', 'coming')),
  add excused boolean not null default false;
create index applications_to_reconfirm on applications (starts_at, id)
  where status = 'confirmed' and reconfirmation is null;
create index applications_unanswered on applications (starts_at, id)
  where status = 'confirmed' and reconfirmation = 'asked';

create table regulars (
  worker_id uuid not null references workers,
  venue_id uuid not null references venues,
  primary key (worker_id, venue_id)
);

create table messages (
  id uuid primary key,
  application_id uuid not null references applications,
  kind text not null check (kind in ('text', 'announcement', 'late', 'absence')),
  from_worker boolean not null,
  body text not null,
  minutes integer check ((minutes is not null) = (kind = 'late')),
  -- By the other side.
  read boolean not null default false,
  created_at timestamptz not null
);
create index on messages (application_id, id);
create index messages_for_the_office on messages (id) where from_worker and not read;
insert into messages
select id, application_id, kind, true, coalesce(message, ''), minutes, true, created_at from day_notices;

create table clock_codes (posting_id uuid primary key references postings, code text not null);

create table clockings (
  application_id uuid primary key references applications,
  clocked_in_at timestamptz,
  clocked_out_at timestamptz check (clocked_out_at > clocked_in_at)
);

create table hour_disputes (
  id uuid primary key,
  application_id uuid not null references applications,
  check_in timestamptz not null,
  check_out timestamptz not null,
  break_minutes integer not null,
  reason text not null,
  status text not null check (status in ('open', 'upheld', 'refused')),
  answer text check ((answer is not null) = (status = 'refused')),
  created_at timestamptz not null
);
create index on hour_disputes (application_id, id);
create unique index hour_disputes_open on hour_disputes (application_id) where status = 'open';

create table shift_feedback (
  id uuid primary key,
  application_id uuid not null unique references applications,
  worker_id uuid not null references workers,
  venue_id uuid not null references venues,
  as_posted boolean not null
);
create index on shift_feedback (venue_id, id) include (worker_id, as_posted);
create index on shift_feedback (worker_id);

create table private_reports (
  id uuid primary key,
  application_id uuid not null references applications,
  kind text not null check (kind in ('harassment', 'injury')),
  sealed_body bytea not null,
  handled boolean not null default false,
  created_at timestamptz not null
);
create index on private_reports (application_id);
create index on private_reports (handled, id);
