create table agency (
  id uuid primary key default gen_random_uuid(),
  name text not null default 'Single Shift',
  phone text,
  contact_instructions text not null default '',
  terms text not null default '',
  privacy_notice text not null default '',
  application_expiry_hours integer not null default 72 check (application_expiry_hours > 0),
  payday_of_month integer not null default 15,
  payout_cutoff text not null default '20:00'
);
-- One installation serves one agency.
create unique index agency_is_single on agency ((true));

insert into agency default values;
