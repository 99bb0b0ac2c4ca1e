import { useEffect, useRef } from 'react';
import { refreshAll } from './query-client';

/** For a polled value whose change means that other things have changed on the server too. */
export function useRefreshOnChange(value: string | number | undefined): void {
  const previous = useRef(value);
  useEffect(() => {
    if (previous.current !== undefined && previous.current !== value) void refreshAll();
    previous.current = value;
  }, [value]);
}
