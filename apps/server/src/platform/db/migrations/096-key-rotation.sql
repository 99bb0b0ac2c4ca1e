alter table data_key
  add id uuid not null default gen_random_uuid(),
  -- Null until the key has been rotated.
  add sealed_lookup_key bytea;
