alter table device_tokens add registered_at timestamptz not null default 'epoch';

-- One notification on its way to one phone, through a push service.
create table phone_pushes (
  id uuid primary key,
  notification_id uuid not null references notifications on delete cascade,
  session_id uuid not null references sessions on delete cascade,
  state text not null default 'waiting' check (state in ('waiting', 'sent', 'missed', 'done')),
  ticket_id text,
  sent_at timestamptz,
  receipt_due_at timestamptz,
  unique (notification_id, session_id)
);
create index on phone_pushes (session_id, state);
create index on phone_pushes (receipt_due_at) where state = 'sent';
