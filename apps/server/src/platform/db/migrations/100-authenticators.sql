create table authenticators (
  id uuid primary key,
  staff_id uuid not null references staff,
  sealed_secret bytea not null,
  recovery_code_hashes text[] not null,
  -- False until a code has shown that the secret reached the phone.
  confirmed boolean not null default false,
  -- The 30-second step of the last code taken. Only a later one is taken next.
  last_step integer,
  created_at timestamptz not null,
  unique (staff_id, confirmed)
);

-- These were opened with a password alone. API tokens have no expiry, and stay.
delete from sessions where staff_id is not null and expires_at is not null;
