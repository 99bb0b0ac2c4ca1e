import { lazyRouteComponent } from '@tanstack/react-router';

/**
 * The router answers missing code with a reload, which suits a new release. Offline, that would
 * trade the office for the browser's error page, so the failure is passed on as another kind.
 */
export const lazy: typeof lazyRouteComponent = (load, exportName) =>
  lazyRouteComponent(
    () =>
      load().catch((cause: unknown) => {
        throw navigator.onLine ? cause : new Error('Offline', { cause });
      }),
    exportName,
  );
