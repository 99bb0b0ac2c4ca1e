alter table postings
  -- Postings of one venue and day that share a name are the roles of one event.
  add event_name text not null default '',
  -- The import or copy that made it.
  add batch_id uuid,
  -- A digest of its venue, event, title and hours as they were then, to know it by after an edit.
  add first_identity text;
create index on postings (first_identity) where first_identity is not null;

create table posting_templates (
  id uuid primary key,
  name text not null unique,
  venue_id uuid not null references venues,
  details jsonb not null
);
