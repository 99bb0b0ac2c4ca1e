import type { Feature } from '../../platform/feature.ts';
import { invariants } from './invariants.ts';
import { staffRoutes } from './staff-routes.ts';
import { workerRoutes } from './worker-routes.ts';

export { giveUpComingSeats } from './seats.ts';
export { createSession } from './sessions.ts';
export { listOwnSessions, ownSessionSchema } from './view.ts';

export const training: Feature = {
  name: 'training',
  routes: [...workerRoutes, ...staffRoutes],
  invariants,
};
