import { addMs, HOUR_MS } from './japan-time.ts';
import { isQuietHour, quietHoursEnd } from './quiet-hours.ts';

const OFFER_MS = HOUR_MS;

/** An hour to answer. Nobody loses their turn for being asleep, so a night's offer lasts until 09:00. */
export function offerExpiry(now: Date, deadline: Date): Date {
  const expiry = addMs(isQuietHour(now) ? quietHoursEnd(now) : now, OFFER_MS);
  return expiry < deadline ? expiry : deadline;
}
