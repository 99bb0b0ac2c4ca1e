-- An entry still never changes. It can be deleted, but only by a transaction that has set a cutoff.
drop trigger append_only on earning_entries;
create trigger append_only before update on earning_entries
  for each row execute function refuse_change();
create trigger kept_for_its_term before delete on earning_entries for each row
  when (old.created_at >= coalesce(nullif(current_setting('ledger.cutoff', true), ''), '-infinity')::timestamptz)
  execute function refuse_change();

create index on payout_items (entry_id);

-- What only describes a booking or a payment goes with it. Money itself never goes by cascade.
alter table booking_terms drop constraint booking_terms_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table day_notices drop constraint day_notices_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table messages drop constraint messages_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table clockings drop constraint clockings_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table attendances drop constraint attendances_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table hour_disputes drop constraint hour_disputes_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table shift_feedback drop constraint shift_feedback_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table private_reports drop constraint private_reports_application_id_fkey,
  add foreign key (application_id) references applications on delete cascade;
alter table payout_items drop constraint payout_items_payout_id_fkey,
  add foreign key (payout_id) references payouts on delete cascade;
alter table payout_taxes drop constraint payout_taxes_payout_id_fkey,
  add foreign key (payout_id) references payouts on delete cascade;
alter table recovery_consents drop constraint recovery_consents_entry_id_fkey,
  add foreign key (entry_id) references earning_entries on delete cascade;
