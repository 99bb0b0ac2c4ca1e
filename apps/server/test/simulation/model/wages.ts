import { DAY, HOUR, dateAt, monthOf, refuseIf, sum } from './books.ts';
import { breaches } from './slots.ts';

/** Walks a shift minute by minute. `totals` holds the minutes that were approved before it. */
function wage({ start, hourlyYen }, { from, to, breakMinutes }, totals = {}) {
  const dayNumber = Math.floor(start / DAY);
  const totalFor = (period) => (totals[period] ??= { minutes: 0 });
  const day = totalFor(`day ${dayNumber}`);
  // Day 0 was a Thursday.
  const week = totalFor(`week ${Math.floor((dayNumber + 4) / 7)}`);
  const monthOvertime = totalFor(monthOf(dateAt(start)));

  const worked = to - from - breakMinutes;
  let atNight = 0;
  for (let minute = from; minute < to; minute++) {
    if (minute % DAY >= 22 * HOUR || minute % DAY < 5 * HOUR) atNight++;
  }
  let quarters = 4 * worked + Math.min(atNight, worked);
  for (let minute = 0; minute < worked; minute++) {
    const isOvertime = ++day.minutes > 8 * HOUR || ++week.minutes > 40 * HOUR;
    if (isOvertime) quarters += ++monthOvertime.minutes > 60 * HOUR ? 2 : 1;
  }
  return Math.ceil((hourlyYen * quarters) / (4 * HOUR));
}

/** Adds the entry that brings a shift's pay to this much. */
function post(application, { start }, taxableYen, transportYen) {
  const { entries } = application;
  entries.push({
    application,
    date: dateAt(start),
    yen: taxableYen + transportYen - sum(entries, 'yen'),
    taxableYen: taxableYen - sum(entries, 'taxableYen'),
    payout: null,
  });
}

export function compensate(application) {
  const { agreed } = application;
  const planned = { from: agreed.start, to: agreed.end, breakMinutes: agreed.breakMinutes };
  post(application, agreed, wage(agreed, planned), 0);
  application.wasCompensated = true;
}

/** Works out every shift that the worker ever worked, in the order of approval. */
function reprice(books, changed) {
  const totals = {};
  for (const application of changed.worker.approved) {
    const { terms, hours, entries } = application;
    const yen = wage(terms, hours, totals);
    if (application !== changed && yen === sum(entries, 'taxableYen')) continue;
    if (application !== changed) books.count("a change moves another shift's overtime");
    post(application, terms, yen, terms.transportYen);
  }
}

const isLocked = (books, { terms }) =>
  ['running', 'closed'].includes(books.months.get(monthOf(dateAt(terms.start))));

function checkHours(books, application, { from, to }, status) {
  const { worker, terms } = application;
  const clashes = (other) =>
    other !== application && other.hours.from < to && from < other.hours.to;
  refuseIf({
    wrong_status: application.status !== status,
    shift_not_started: status === 'confirmed' && books.now < terms.start,
    month_closed: isLocked(books, application),
    invalid_input:
      to <= terms.start || from >= terms.end || to > books.now || worker.approved.some(clashes),
  });
}

export function approve(books, application, hours) {
  checkHours(books, application, hours, 'confirmed');
  Object.assign(application, { status: 'completed', awaitsAnswer: false, hours });
  application.worker.approved.push(application);
  reprice(books, application);
}

export function correct(books, application, hours) {
  checkHours(books, application, hours, 'completed');
  application.hours = hours;
  reprice(books, application);
}

export function markNoShow(books, application) {
  refuseIf({
    wrong_status: application.status !== 'confirmed',
    shift_not_started: books.now < application.terms.start,
    change_not_accepted: application.awaitsAnswer,
  });
  application.status = 'no_show';
}

export function reverse(books, application) {
  const { worker, posting, status, terms } = application;
  refuseIf({
    month_closed: isLocked(books, application),
    wrong_status: status !== 'completed' && status !== 'no_show',
    overlap: breaches(worker, posting).overlap,
  });
  application.status = 'confirmed';
  if (status === 'no_show') return;
  worker.approved = worker.approved.filter((other) => other !== application);
  post(application, terms, 0, 0);
  reprice(books, application);
}

const openEntries = ({ entries }) => entries.filter((entry) => !entry.payout);
const lacksConsent = (entry) => entry.yen < 0 && !entry.isConsented;
export const isOverpaid = (application) =>
  sum(openEntries(application), 'yen') < 0 && openEntries(application).some(lacksConsent);

export function consentToRecovery(application) {
  refuseIf({ nothing_to_recover: !isOverpaid(application) });
  for (const entry of openEntries(application)) entry.isConsented = true;
}

/** What the next payout takes: money owed, and money overpaid that the worker agreed to return. */
export const unpaid = (worker, counts = (_entry) => true) =>
  worker.applications.flatMap((application) => {
    const entries = openEntries(application).filter(counts);
    const yen = sum(entries, 'yen');
    return yen > 0 || (yen < 0 && !entries.some(lacksConsent)) ? entries : [];
  });
