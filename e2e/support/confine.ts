import { type BrowserContext, expect } from '@playwright/test';

/** Tells of each thing that the content security policy stops, in any page or frame. */
async function watchPolicy(context: BrowserContext, report: (violation: string) => void) {
  await context.exposeFunction('reportViolation', report);
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      window.reportViolation(`${effectiveDirective} stopped ${blockedURI}`),
    ),
  );
}

/**
 * Blocks map tiles and anything else beyond the server under test, and fails the test if a page
 * breaks the content security policy. Call it on each extra context.
 */
export async function confine(context: BrowserContext) {
  await context.route(
    (url) => url.protocol !== 'blob:' && url.hostname !== '127.0.0.1',
    (route) => route.abort(),
  );
  await watchPolicy(context, (violation) =>
    expect.soft(violation, 'content security policy').toBeUndefined(),
  );
}
