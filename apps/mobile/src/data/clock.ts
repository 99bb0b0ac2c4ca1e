import { MINUTE_MS } from '@single-shift/rules';
import { useSyncExternalStore } from 'react';

let skewMs = 0;

/** Deadlines go by the server's clock, and a phone's can be wrong. */
export function noteServerTime(httpDate: string | null): void {
  const difference = Date.parse(httpDate ?? '') - Date.now();
  skewMs = Math.abs(difference) > MINUTE_MS ? difference : 0;
}

export const serverNow = (): Date => new Date(Date.now() + skewMs);

/** For comparing with a time that the device stamped. */
export const toDeviceTime = (serverTime: Date): number => serverTime.getTime() - skewMs;

const TICK_MS = 10_000;

function everyTick(notify: () => void): () => void {
  const timer = setInterval(notify, TICK_MS);
  return () => clearInterval(timer);
}

/** The time, drawn again as it passes, so that a button goes grey when its deadline does. */
export function useNow(): Date {
  useSyncExternalStore(everyTick, () => Math.floor(serverNow().getTime() / TICK_MS));
  return serverNow();
}
