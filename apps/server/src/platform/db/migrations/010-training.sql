create table training_sessions (
  id uuid primary key,
  category text not null
    check (category in ('bridal', 'hotel_banquet', 'hotel_cleaning', 'restaurant', 'cafe', 'other')),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  prefecture text not null,
  place text not null,
  notes text not null,
  capacity integer not null check (capacity > 0),
  booked integer not null default 0,
  cancelled boolean not null default false,
  constraint training_never_overfills check (booked between 0 and capacity)
);
create index on training_sessions (starts_at, id);
create index on training_sessions (prefecture, starts_at, id);

create table training_bookings (
  session_id uuid not null references training_sessions,
  worker_id uuid not null references workers,
  status text not null check (status in ('booked', 'cancelled', 'attended')),
  primary key (session_id, worker_id)
);
create index on training_bookings (worker_id);
