create table id_documents (
  worker_id uuid primary key references workers,
  doc_type text not null
    check (doc_type in ('driver_license', 'my_number_card', 'passport', 'residence_card')),
  -- Set while it waits for review.
  submitted_at timestamptz,
  rejection_reason text
);
create index id_documents_waiting on id_documents (submitted_at, worker_id)
  where submitted_at is not null;

create table id_photos (
  worker_id uuid not null references id_documents,
  side text not null check (side in ('front', 'back', 'selfie')),
  file_id uuid not null,
  primary key (worker_id, side)
);

-- A change adds a row, so a payout under way keeps the account that it was made for.
create table bank_accounts (
  id uuid primary key,
  worker_id uuid not null references workers,
  is_current boolean not null,
  bank_code text not null,
  branch_code text not null,
  type text not null check (type in ('ordinary', 'current')),
  sealed_number bytea not null,
  last_digits text not null,
  holder_kana text not null,
  needs_approval boolean not null,
  created_at timestamptz not null
);
create index on bank_accounts (worker_id);
create unique index bank_accounts_one_current on bank_accounts (worker_id) where is_current;
create index bank_accounts_unapproved on bank_accounts (id) where needs_approval;
