import { type ReactNode, useDeferredValue } from 'react';

/** For the lower part of a screen, so that the top need not wait for it. */
export const AfterFirstPaint = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) ? children : null;
