alter table notifications add mailed boolean not null default false;
alter table device_tokens add platform text check (platform in ('ios', 'android'));
