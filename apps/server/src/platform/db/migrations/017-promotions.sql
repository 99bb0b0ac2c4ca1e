-- Notifications that were made together are delivered by one job.
alter table notifications add batch_id uuid;
update notifications set batch_id = id;
alter table notifications alter batch_id set not null;
create index on notifications (batch_id);
create index on queued_pushes (notification_id);

create table promotions (
  id uuid primary key,
  title text not null,
  body text not null,
  prefecture text,
  category text,
  created_at timestamptz not null,
  -- Delivery walks the workers in the order of their ids.
  last_worker_id uuid,
  delivered integer not null default 0,
  finished_at timestamptz
);
create index promotions_under_way on promotions (id) where finished_at is null;

create index recipients_opted_in on recipients (worker_id) include (prefecture) where push_promo;
