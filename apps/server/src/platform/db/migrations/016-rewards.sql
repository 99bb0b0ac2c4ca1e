alter table agency add points_enabled boolean not null default true;

-- The day in Japan.
alter table point_entries add day date not null
  generated always as ((created_at at time zone 'UTC' + interval '9 hours')::date) stored;

create unique index rewards_are_daily on point_entries (worker_id, day, ref_id)
  include (delta) where source in ('video', 'quiz');
create unique index exchanges_debit_and_refund_once on point_entries (ref_id, (delta > 0))
  where source = 'exchange';

-- A video's file is stored under the video's own id.
create table videos (
  id uuid primary key,
  title text not null,
  duration_sec integer not null check (duration_sec > 0),
  points integer not null check (points > 0),
  byte_size integer not null,
  retired boolean not null default false
);

create table video_plays (
  worker_id uuid not null references point_balances on delete cascade,
  video_id uuid not null references videos,
  -- Set while a play is under way.
  started_at timestamptz,
  watched_on date,
  primary key (worker_id, video_id)
);

create table quizzes (
  id uuid primary key,
  date date not null unique,
  question text not null,
  choices text[] not null,
  answer_index integer not null check (answer_index between 0 and cardinality(choices) - 1),
  points integer not null check (points > 0),
  explanation text not null
);

create table quiz_answers (
  quiz_id uuid not null references quizzes,
  worker_id uuid not null references point_balances on delete cascade,
  choice_index integer not null,
  primary key (quiz_id, worker_id)
);
create index on quiz_answers (worker_id);

create table exchanges (
  id uuid primary key,
  -- Null once the account is deleted. The row stays, so that its code is never given again.
  worker_id uuid references accounts,
  points integer not null check (points > 0),
  face_yen integer not null check (face_yen > 0),
  status text not null check (status in ('pending', 'fulfilled', 'failed')),
  sealed_code bytea,
  code_fingerprint text constraint a_code_is_given_once unique,
  failure_reason text,
  created_at timestamptz not null,
  check ((code_fingerprint is not null) = (status = 'fulfilled'))
);
create index on exchanges (worker_id, id);
create index on exchanges (status, id);
