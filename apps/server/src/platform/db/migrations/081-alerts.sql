-- A favourite venue is a search for that venue alone.
create table saved_searches (
  id uuid primary key,
  worker_id uuid not null references workers,
  filters jsonb not null,
  -- These two are drawn from the filters, so that a posting can look up the searches it may match.
  lookup_key text collate "C" not null,
  min_hourly_yen integer not null,
  unique (worker_id, filters)
);
create index on saved_searches (lookup_key, min_hourly_yen) include (worker_id);

-- Postings that open at about the same time form a wave, and are matched together.
create table opened_postings (
  posting_id uuid primary key references postings on delete cascade,
  noticed_at timestamptz,
  wave integer
);
create index on opened_postings (wave);

-- Its lock makes waves visible in the order of their numbers.
create table latest_wave (wave integer not null);
create unique index latest_wave_is_single on latest_wave ((true));
insert into latest_wave values (0);

-- A trigger, so that no way of opening a posting can forget its alerts.
create function note_opened_posting() returns trigger language plpgsql as $$
begin
  insert into opened_postings (posting_id) values (new.id)
  on conflict (posting_id) do update set noticed_at = null, wave = null;
  return null;
end $$;
create trigger made_open after insert on postings for each row
  when (new.publication = 'open') execute function note_opened_posting();
create trigger opened after update of publication on postings for each row
  when (new.publication = 'open' and old.publication <> 'open') execute function note_opened_posting();

create table alert_states (
  worker_id uuid primary key references workers,
  -- The waves after the first of these, up to the second, may hold a match.
  checked_wave integer not null,
  due_wave integer not null,
  rests_until timestamptz not null
);
create index alert_states_due on alert_states (rests_until) where due_wave > checked_wave;
