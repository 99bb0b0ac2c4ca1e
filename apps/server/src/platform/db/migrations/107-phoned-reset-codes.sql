-- True while a code that staff gave out is newer than the last request for one by mail.
alter table reset_codes add given_by_phone boolean not null default false;
