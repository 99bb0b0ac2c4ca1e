import { MINUTE_MS } from '@single-shift/rules';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';

const TICK_MS = 10_000;

const useSkew = create(() => ({ ms: 0 }));

/** Deadlines go by the server's clock, and a phone's can be wrong. */
export function noteServerTime(httpDate: string | null): void {
  const ms = Date.parse(httpDate ?? '') - Date.now();
  if (Math.abs(ms - useSkew.getState().ms) > MINUTE_MS) useSkew.setState({ ms });
}

function everyTick(notify: () => void): () => void {
  const timer = setInterval(notify, TICK_MS);
  return () => clearInterval(timer);
}

const lastTick = (): number => Math.floor(Date.now() / TICK_MS) * TICK_MS;

/** The device's own time, drawn again as it passes. */
export const useDeviceTime = (): number => useSyncExternalStore(everyTick, lastTick);

/** The server's time, so that a button goes grey when its deadline does. */
export const useNow = (): Date => new Date(useDeviceTime() + useSkew().ms);
