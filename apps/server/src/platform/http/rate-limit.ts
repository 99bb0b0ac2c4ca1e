import { networkOf, spendAttempt } from '../attempts.ts';
import type { Context } from '../context.ts';
import type { Route } from './route.ts';

const UPLOADS_BY_A_WORKER = 60;
const UPLOADS_BY_STAFF = 600;

/** An upload is limited whether or not its route says so. */
export function callLimitOf({ callLimit, uploadMegabytes, access }: Route): number | undefined {
  if (callLimit || !uploadMegabytes) return callLimit;
  return access === 'worker' ? UPLOADS_BY_A_WORKER : UPLOADS_BY_STAFF;
}

/** Counts by account where there is one, since a campus or a carrier shares one address. */
export async function spendCall(context: Context, route: Route, address: string, allowed: number) {
  const caller = 'id' in context.actor ? context.actor.id : networkOf(address);
  // This is the operator, or else everybody at once behind a proxy that was never declared.
  if (caller === 'loopback') return;
  await spendAttempt(context, [route.method, route.url, caller], allowed);
}
