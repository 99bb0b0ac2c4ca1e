create extension if not exists cube;

-- A point on the unit sphere. Straight-line distance between two orders them as the surface does.
create function globe_point(lat float8, lng float8) returns cube
  language sql immutable parallel safe
  return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

create table employers (
  id uuid primary key,
  name text not null,
  -- The name without differences of width, case and spacing.
  folded_name text not null unique
);

create table venues (
  id uuid primary key,
  employer_id uuid not null references employers,
  name text not null,
  folded_name text collate "C" not null,
  prefecture text not null,
  area text not null,
  address text not null,
  lat float8 not null,
  lng float8 not null,
  position cube not null generated always as (globe_point(lat, lng)) stored,
  nearest_station text not null,
  unique (id, prefecture)
);
create index on venues (folded_name, id);
create index on venues (prefecture, area);
create index on venues using gist (position);

create table postings (
  id uuid primary key,
  version integer not null default 1,
  publication text not null check (publication in ('draft', 'open', 'closed')),
  venue_id uuid not null,
  -- The venue's, copied for the search index. The foreign key keeps the two equal.
  prefecture text not null,
  title text not null,
  category text not null
    check (category in ('bridal', 'hotel_banquet', 'hotel_cleaning', 'restaurant', 'cafe', 'other')),
  date date not null,
  start_time text not null,
  end_time text not null,
  starts_at timestamptz not null,
  break_minutes integer not null check (break_minutes >= 0),
  hourly_yen integer not null check (hourly_yen > 0),
  daily_wage_yen integer check (daily_wage_yen > 0),
  transport_yen integer not null check (transport_yen >= 0),
  slots integer not null check (slots > 0),
  filled integer not null default 0,
  deadline timestamptz not null check (deadline <= starts_at),
  no_experience_ok boolean not null,
  daily_pay_ok boolean not null,
  training_recommended boolean not null,
  adults_only boolean not null,
  featured boolean not null,
  duties text[] not null,
  dress_code text not null,
  meeting_point text not null,
  what_to_bring text[] not null,
  day_contact text not null,
  foreign key (venue_id, prefecture) references venues (id, prefecture),
  constraint postings_never_overfill check (filled between 0 and slots)
);
-- Search filters inside these indexes and reads the table only for the page that it returns.
-- `filled` is in none of them, so taking a slot rewrites no index.
create index postings_search on postings (starts_at, id)
  include (deadline, category, hourly_yen, no_experience_ok, daily_pay_ok, venue_id)
  where publication = 'open';
create index postings_search_by_prefecture on postings (prefecture, starts_at, id)
  include (deadline, category, hourly_yen, no_experience_ok, daily_pay_ok, venue_id, featured)
  where publication = 'open';
create index postings_search_featured on postings (starts_at, id)
  where publication = 'open' and featured;
-- For a wage that few postings reach, which the indexes above would be read to the end to find.
create index postings_search_by_wage on postings (hourly_yen, starts_at) where publication = 'open';
create index postings_by_venue on postings (venue_id, starts_at, id)
  include (publication, deadline, category, hourly_yen, no_experience_ok, daily_pay_ok, featured);
create index postings_by_start on postings (starts_at, id);
create index postings_not_open on postings (publication, starts_at, id) where publication <> 'open';

create table applications (
  id uuid primary key,
  worker_id uuid not null references workers,
  posting_id uuid not null references postings,
  status text not null check (status in
    ('applied', 'confirmed', 'declined', 'withdrawn', 'cancelled', 'completed', 'no_show')),
  -- The posting's, copied to order and filter bookings without a join.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  expires_at timestamptz not null,
  end_cause text check (end_cause in
    ('worker', 'agency', 'expired', 'employer', 'worker_absence', 'disaster')),
  end_reason text,
  ended_by_staff_id uuid references staff,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  check ((end_cause is not null) = (status in ('declined', 'withdrawn', 'cancelled')))
);
create unique index applications_one_per_posting on applications (worker_id, posting_id)
  where status in ('applied', 'confirmed', 'completed');
create index on applications (worker_id, id);
create index on applications (posting_id, id);
create index on applications (status, id);
create index applications_waiting on applications (expires_at, id) where status = 'applied';
create index applications_booked on applications (ends_at, id) where status = 'confirmed';

-- Version 1 is what was agreed at confirmation. Each later change adds a version.
create table booking_terms (
  application_id uuid not null references applications,
  version integer not null,
  terms jsonb not null,
  issued_at timestamptz not null,
  primary key (application_id, version)
);

create table day_notices (
  id uuid primary key,
  application_id uuid not null references applications,
  kind text not null check (kind in ('late', 'absence')),
  minutes integer check ((minutes is not null) = (kind = 'late')),
  message text,
  seen boolean not null default false,
  created_at timestamptz not null
);
create index on day_notices (application_id, id);
-- A newer notice replaces one that the office has not yet seen.
create unique index day_notices_unseen on day_notices (application_id) where not seen;
