import { DAY, HOUR, refuseIf } from './books.ts';
import {
  breaches,
  filled,
  isActive,
  keepSlotsForLine,
  obstacles,
  placeOf,
  recallOffers,
  taken,
  takeOutOfLine,
} from './slots.ts';
import { compensate } from './wages.ts';

function expiry(books, appliedAt, { start }) {
  const due = Math.min(appliedAt + 3 * DAY, start - 3 * HOUR);
  return due > Math.max(appliedAt, books.now) ? due : start;
}

export function apply(books, worker, posting, id) {
  const hasOffer = placeOf(worker, posting)?.offerUntil > books.now;
  refuseIf({
    ...obstacles(books, worker, posting),
    full: !hasOffer && filled(posting) >= posting.slots,
  });
  if (hasOffer) books.count('an offer is taken');
  takeOutOfLine(worker, posting);

  const { terms } = posting;
  const application = {
    id,
    worker,
    posting,
    status: posting.confirmsItself ? 'confirmed' : 'applied',
    appliedAt: books.now,
    expiresAt: expiry(books, books.now, terms),
    terms,
    agreed: terms,
    awaitsAnswer: false,
    entries: [],
  };
  for (const holder of [books, worker, posting]) holder.applications.push(application);
}

export function confirm(books, application) {
  refuseIf({
    wrong_status: application.status !== 'applied',
    application_expired: application.expiresAt <= books.now,
    ...breaches(application.worker, application.posting),
  });
  Object.assign(application, { status: 'confirmed', agreed: application.terms });
}

export function end(application, status) {
  Object.assign(application, { status, awaitsAnswer: false });
  keepSlotsForLine(application.posting);
}

export function withdraw(application) {
  refuseIf({ wrong_status: application.status !== 'applied' });
  end(application, 'withdrawn');
}

export function decline(application) {
  refuseIf({ wrong_status: application.status !== 'applied' });
  application.wasTurnedDown = true;
  end(application, 'declined');
}

export function cancel(application, cause) {
  refuseIf({
    wrong_status: application.status !== 'confirmed',
    change_not_accepted: cause === 'worker_absence' && application.awaitsAnswer,
  });
  if (cause === 'employer') compensate(application);
  end(application, 'cancelled');
}

export function cancelAsWorker(books, application) {
  const { status, awaitsAnswer, terms } = application;
  refuseIf({
    wrong_status: status !== 'confirmed',
    too_late_to_cancel: !awaitsAnswer && terms.start - books.now < DAY,
  });
  if (terms.start - books.now === DAY) books.count('a worker cancels at exactly 24 hours');
  cancel(application, awaitsAnswer ? 'employer' : 'worker');
}

export function acceptChange(application) {
  refuseIf({ wrong_status: application.status !== 'confirmed' });
  Object.assign(application, { agreed: application.terms, awaitsAnswer: false });
}

export function expireUnanswered(books) {
  for (const application of books.applications) {
    if (application.status !== 'applied' || application.expiresAt > books.now) continue;
    end(application, 'declined');
    books.count('an application expires');
  }
}

export function cancelUnaccepted(books) {
  for (const application of books.applications) {
    if (!application.awaitsAnswer || application.terms.start > books.now) continue;
    cancel(application, 'employer');
    books.count('a change is never answered');
  }
}

const differ = (a, b, fields) => fields.some((field) => a[field] !== b[field]);
const TIMES = ['start', 'end', 'breakMinutes'];

export function editPosting(books, posting, terms, slots) {
  const before = posting.terms;
  const holders = posting.applications.filter(isActive);
  const isUnlawfulFor = ({ worker }) =>
    Object.values(breaches(worker, posting, terms)).includes(true);
  refuseIf({
    shift_already_started: before.start <= books.now,
    invalid_input: terms.start <= books.now,
    slots_below_filled: slots < taken(posting),
    pay_below_booked: holders.length > 0 && terms.hourlyYen < before.hourlyYen,
    edit_breaks_booking: differ(before, terms, TIMES) && holders.some(isUnlawfulFor),
  });
  recallOffers(posting);
  Object.assign(posting, { terms, slots, version: posting.version + 1 });
  keepSlotsForLine(posting);
  if (!differ(before, terms, Object.keys(terms))) return;

  for (const application of holders) {
    application.terms = terms;
    application.expiresAt = expiry(books, application.appliedAt, terms);
    application.awaitsAnswer =
      application.status === 'confirmed' && differ(application.agreed, terms, TIMES);
    if (!application.awaitsAnswer) application.agreed = terms;
  }
}

export function cancelPosting(posting, cause) {
  for (const application of posting.applications.filter(isActive)) {
    if (application.status === 'confirmed') cancel(application, cause);
    else end(application, 'declined');
  }
  recallOffers(posting);
  posting.isOpen = false;
}

export function closePosting(posting) {
  refuseIf({ not_published: !posting.isOpen });
  recallOffers(posting);
  posting.isOpen = false;
}

export function reopenPosting(books, posting) {
  refuseIf({ already_published: posting.isOpen, invalid_input: posting.terms.start <= books.now });
  keepSlotsForLine(posting);
  posting.isOpen = true;
}

export function post(books, posting) {
  books.postings.push({
    ...posting,
    version: 1,
    isOpen: true,
    applications: [],
    line: [],
    kept: 0,
  });
}
