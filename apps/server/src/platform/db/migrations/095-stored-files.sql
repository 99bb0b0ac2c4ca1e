-- All that this database has put in the file store.
create table stored_files (
  name uuid primary key,
  -- What the data knows it by. Null from just before it is put until it is recorded.
  file_id uuid unique,
  sealed boolean not null,
  created_at timestamptz not null
);

insert into stored_files
select file_id, file_id, true, now() from id_photos
union all
select id, id, false, now() from videos where not retired;
