import { addDays, addMs, dayOf, HOUR_MS, instantAt, timeOf } from './japan-time.ts';
import { isQuietHour } from './promotions.ts';

const OFFER_MS = HOUR_MS;

/** An hour to answer. Nobody loses their turn for being asleep, so a night's offer lasts until 09:00. */
export function offerExpiry(now: Date, deadline: Date): Date {
  const morning = instantAt(addDays(dayOf(now), timeOf(now) < '08:00' ? 0 : 1), '08:00');
  const expiry = addMs(isQuietHour(now) ? morning : now, OFFER_MS);
  return expiry < deadline ? expiry : deadline;
}
