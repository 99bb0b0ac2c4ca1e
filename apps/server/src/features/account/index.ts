import type { Feature } from '../../platform/feature.ts';
import { scrubJob } from './delete-account.ts';
import { invariants } from './invariants.ts';
import { limitRoutes } from './limit-routes.ts';
import { routes } from './routes.ts';

export { saveProfile } from './save-profile.ts';

export const account: Feature = {
  name: 'account',
  routes: [...routes, ...limitRoutes],
  jobs: [scrubJob],
  invariants,
};
