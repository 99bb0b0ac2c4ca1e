create table audit_entries (
  id uuid primary key,
  created_at timestamptz not null,
  staff_id uuid,
  action text not null,
  subject_id uuid not null
);
create index on audit_entries (subject_id, id);

create table idempotency_keys (
  caller_id uuid not null,
  key text not null,
  fingerprint text not null,
  result_id uuid not null,
  created_at timestamptz not null,
  primary key (caller_id, key)
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete on audit_entries
  for each row execute function refuse_change();

-- Tells whether a key is the one that the stored data is encrypted with.
create table data_key (fingerprint text not null);
create unique index data_key_is_single on data_key ((true));
