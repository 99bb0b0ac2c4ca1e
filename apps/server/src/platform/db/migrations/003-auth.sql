create table accounts (
  id uuid primary key,
  email text not null unique,
  password_hash text not null,
  password_reset_at timestamptz,
  -- Signing up is agreeing to the terms, the privacy notice and electronic notices.
  agreed_at timestamptz not null,
  created_at timestamptz not null
);

create table staff (
  id uuid primary key,
  name text not null,
  role text not null check (role in ('coordinator', 'payroll', 'admin')),
  -- An API token is a member of staff with no email or password.
  email text unique,
  password_hash text,
  disabled boolean not null default false,
  created_at timestamptz not null,
  check ((email is null) = (password_hash is null))
);

alter table audit_entries add foreign key (staff_id) references staff;

create table sessions (
  id uuid primary key,
  token_hash text not null unique,
  worker_id uuid references accounts,
  staff_id uuid references staff,
  created_at timestamptz not null,
  -- Null for an API token, which lasts until it is revoked.
  expires_at timestamptz,
  check (num_nonnulls(worker_id, staff_id) = 1)
);
create index on sessions (worker_id);
create index on sessions (staff_id) where staff_id is not null;

create table reset_codes (
  worker_id uuid primary key references accounts,
  code_hash text not null,
  expires_at timestamptz not null
);

create table attempt_counts (
  key text primary key,
  attempts integer not null,
  resets_at timestamptz not null
);
