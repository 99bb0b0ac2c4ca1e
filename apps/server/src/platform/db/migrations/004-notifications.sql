create table recipients (
  worker_id uuid primary key references accounts,
  language text not null check (language in ('ja', 'en')),
  prefecture text,
  push_promo boolean not null default false,
  push_shift boolean not null default true,
  location_allowed boolean not null default false,
  last_sequence integer not null default 0,
  read_sequence integer not null default 0,
  check (read_sequence <= last_sequence)
);

create table notifications (
  id uuid primary key,
  worker_id uuid not null references recipients,
  sequence integer not null,
  notice jsonb not null,
  created_at timestamptz not null,
  unique (worker_id, sequence)
);

create table device_tokens (
  token text primary key,
  worker_id uuid not null references recipients,
  -- A phone that has signed out hears nothing more.
  session_id uuid not null unique references sessions on delete cascade
);
create index on device_tokens (worker_id);

create table queued_pushes (
  worker_id uuid not null references recipients,
  notification_id uuid not null references notifications on delete cascade,
  primary key (worker_id, notification_id)
);

create table outbox (
  id uuid primary key,
  recipient text not null,
  subject text not null,
  body text not null,
  created_at timestamptz not null
);
