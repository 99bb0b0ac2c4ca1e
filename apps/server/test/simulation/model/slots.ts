import { offences } from '../../support/inspector.ts';
import { DAY, HOUR, dateAt, refuseIf, timeAt } from './books.ts';

const CODES = {
  overlap: 'overlap',
  night: 'minor_night_work',
  'no day off': 'no_day_off',
  '8 hours': 'minor_daily_hours',
  '40 hours': 'minor_weekly_hours',
  '28 hours': 'visa_hours',
};

export const isActive = ({ status }) => status === 'applied' || status === 'confirmed';
const holdsTime = (application) => isActive(application) || application.status === 'completed';
const takesSlot = (application) => holdsTime(application) || application.status === 'no_show';

export const offersOn = (posting) => posting.line.filter((place) => place.offerUntil);
export const taken = (posting) => posting.applications.filter(takesSlot).length;
export const filled = (posting) => taken(posting) + offersOn(posting).length + posting.kept;
export const placeOf = (worker, posting) => posting.line.find((place) => place.worker === worker);

/** Once a shift has been worked, its real minutes count toward the limits. */
function asCounted({ status, terms, hours }) {
  if (status !== 'completed') return terms;
  const worked = hours.to - hours.from - hours.breakMinutes;
  return { ...terms, breakMinutes: terms.end - terms.start - worked };
}

/** What the labour inspector would find if the worker had this posting on these terms. */
export function breaches(worker, posting, terms = posting.terms) {
  const held = [
    ...worker.applications.filter((each) => holdsTime(each) && each.posting !== posting),
    ...[...worker.offers].filter((offered) => offered !== posting),
  ].filter((each) => Math.abs(each.terms.start - terms.start) < 8 * DAY);
  const shifts = [...held.map(asCounted), terms].map(({ start, end, breakMinutes }) => ({
    status: 'applied',
    posting: { date: dateAt(start), startTime: timeAt(start), endTime: timeAt(end), breakMinutes },
  }));
  const found = offences(worker, shifts, { otherJobs: [], schoolHolidays: [] });
  return Object.fromEntries(
    Object.entries(CODES).map(([name, code]) => [
      code,
      found.includes(`${name} on ${dateAt(terms.start)}`),
    ]),
  );
}

/** All that can keep a worker from a posting, but for its being full. */
export function obstacles(books, worker, posting) {
  const own = posting.applications.filter((application) => application.worker === worker);
  return {
    closed: !posting.isOpen,
    deadline_passed: books.now >= posting.terms.start,
    already_applied: own.some(holdsTime),
    already_declined: own.some((application) => application.wasTurnedDown),
    already_compensated: own.some((application) => application.wasCompensated),
    ...breaches(worker, posting),
  };
}

export function keepSlotsForLine(posting) {
  const unserved = posting.line.length - offersOn(posting).length - posting.kept;
  posting.kept += Math.max(0, Math.min(posting.slots - filled(posting), unserved));
}

export function joinLine(books, worker, posting) {
  if (placeOf(worker, posting)) return;
  refuseIf({ ...obstacles(books, worker, posting), not_full: filled(posting) < posting.slots });
  posting.line.push({ worker, offerUntil: null });
}

export function takeOutOfLine(worker, posting) {
  posting.line = posting.line.filter((place) => place.worker !== worker);
  return { hadOffer: worker.offers.delete(posting) };
}

export function leaveLine(worker, posting) {
  if (takeOutOfLine(worker, posting).hadOffer) keepSlotsForLine(posting);
}

/** An offer lasts an hour, counted from 08:00 if it is made at night. */
function offerEnd(now) {
  const time = now % DAY;
  if (time >= 8 * HOUR && time < 21 * HOUR) return now + HOUR;
  return now - time + (time < 8 * HOUR ? 0 : DAY) + 9 * HOUR;
}

export function offerKeptSlots(books, posting) {
  for (const place of posting.line.filter(({ offerUntil }) => !offerUntil)) {
    if (posting.kept === 0) break;
    if (Object.values(obstacles(books, place.worker, posting)).includes(true)) continue;
    place.offerUntil = Math.min(offerEnd(books.now), posting.terms.start);
    place.worker.offers.add(posting);
    posting.kept--;
  }
  posting.kept = 0;
}

export function lapseOffers(books) {
  for (const posting of books.postings) {
    for (const { worker } of offersOn(posting).filter((place) => place.offerUntil <= books.now)) {
      leaveLine(worker, posting);
      books.count('an offer lapses');
    }
  }
}

export function recallOffers(posting) {
  for (const place of offersOn(posting)) {
    place.offerUntil = null;
    place.worker.offers.delete(posting);
  }
  posting.kept = 0;
}
