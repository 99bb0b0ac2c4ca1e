import { forgetOldAttempts } from './attempts.ts';
import type { Feature } from './feature.ts';
import { deleteFileJob, discardUnrecordedFiles } from './files.ts';
import { appLinkRoutes } from './http/app-links.ts';
import { healthRoute, readinessRoute } from './http/health.ts';
import { forgetOldKeys } from './idempotency.ts';

/** The platform's own share of routes and upkeep. */
export const platform: Feature = {
  name: 'platform',
  routes: [...appLinkRoutes, healthRoute, readinessRoute],
  jobs: [deleteFileJob],
  sweeps: [
    { name: 'forget idempotency keys', everySeconds: 3600, run: forgetOldKeys },
    { name: 'discard unrecorded files', everySeconds: 3600, run: discardUnrecordedFiles },
    { name: 'forget attempts', everySeconds: 900, run: forgetOldAttempts },
  ],
};
