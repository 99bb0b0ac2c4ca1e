alter table postings
  add ends_at timestamptz,
  -- The title, and the venue's name, station and area, without differences of width, case or kana.
  add search_text text;

create function pg_temp.fold(name text) returns text language sql
  return regexp_replace(lower(translate(normalize(name, nfkc),
    (select string_agg(chr(code), '') from generate_series(12353, 12438) code) || 'ゝゞ-‐‒–—―−',
    (select string_agg(chr(code + 96), '') from generate_series(12353, 12438) code) || 'ヽヾーーーーーーー')),
    '[\s・]', '', 'g');
update postings set
  ends_at = (date + end_time::time + case when end_time <= start_time then interval '1 day' else '0' end
    - interval '9 hours') at time zone 'UTC',
  search_text = concat_ws(' ', pg_temp.fold(title), pg_temp.fold(name), pg_temp.fold(nearest_station), pg_temp.fold(area))
from venues where venues.id = venue_id;
drop function pg_temp.fold;
alter table postings alter ends_at set not null, alter search_text set not null;

drop index postings_search, postings_search_by_prefecture, postings_search_by_wage, postings_by_venue;

-- One for each order. Search filters inside them and reads the table only for the page that it
-- returns. `filled` is in none, so taking a slot rewrites no index.
create index postings_search on postings (starts_at, id)
  include (deadline, ends_at, venue_id, hourly_yen, no_experience_ok, daily_pay_ok, featured, category, start_time)
  where publication = 'open';
create index postings_search_by_prefecture on postings (prefecture, starts_at, id)
  include (deadline, ends_at, venue_id, hourly_yen, no_experience_ok, daily_pay_ok, featured, category, start_time)
  where publication = 'open';
create index postings_search_by_wage on postings (hourly_yen, starts_at, id)
  include (deadline, ends_at, venue_id, no_experience_ok, daily_pay_ok, featured, category, start_time, prefecture)
  where publication = 'open';
create index postings_by_venue on postings (venue_id, starts_at, id)
  include (deadline, ends_at, hourly_yen, no_experience_ok, daily_pay_ok, featured, category, start_time, publication);

-- For a filter that few postings pass, which those above would be read to the end to find.
create index postings_search_by_category on postings (category, starts_at) where publication = 'open';
create index postings_search_by_hour on postings (left(start_time, 2), starts_at);

-- Each character with the next. Japanese has no spaces to split on, and many words too short for trigrams.
create function bigrams(words text) returns text[] language sql immutable parallel safe
  return array(select substr(words, start, 2) from generate_series(1, length(words) - 1) start);

-- A venue posts the same few titles again and again, so words are looked up here and not among the postings.
create table search_texts (
  digest uuid primary key,
  venue_id uuid not null references venues,
  search_text text not null,
  grams text[] not null generated always as (string_to_array(search_text, null) || bigrams(search_text)) stored,
  last_starts_at timestamptz not null
);
create index on search_texts using gin (grams) with (fastupdate = off);
create index on search_texts (venue_id);
insert into search_texts (digest, venue_id, search_text, last_starts_at)
select md5(venue_id || search_text)::uuid, venue_id, search_text, max(starts_at) from postings group by 2, 3;

create function note_search_text() returns trigger language plpgsql as $$
declare
  noted uuid := md5(new.venue_id || new.search_text);
begin
  if not exists (select from search_texts where digest = noted and last_starts_at >= new.starts_at) then
    insert into search_texts (digest, venue_id, search_text, last_starts_at)
    values (noted, new.venue_id, new.search_text, new.starts_at)
    on conflict (digest) do update set last_starts_at = greatest(search_texts.last_starts_at, new.starts_at);
  end if;
  return null;
end $$;
create trigger note_search_text after insert or update of search_text, venue_id, starts_at on postings
  for each row execute function note_search_text();

create index on venues (lat, lng);
