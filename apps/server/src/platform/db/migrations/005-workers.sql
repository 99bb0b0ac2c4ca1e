create table workers (
  id uuid primary key references accounts,
  family_name text not null,
  given_name text not null,
  kana text not null,
  birth_date date not null,
  phone text not null,
  gender text check (gender in ('female', 'male', 'other')),
  student_type text not null check (student_type in ('highschool', 'university', 'none')),
  experience_tags text[] not null,
  work_status text not null check (work_status in ('unrestricted', 'hour_limited', 'other_visa')),
  id_status text not null default 'none'
    check (id_status in ('none', 'pending', 'verified', 'rejected'))
);

-- A row for each thing that staff may start typing, so one index range answers any search.
create table worker_search_keys (
  worker_id uuid not null references workers,
  key text collate "C" not null,
  primary key (worker_id, key)
);
create index on worker_search_keys (key, worker_id);
