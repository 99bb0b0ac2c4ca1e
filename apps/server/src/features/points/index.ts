import type { Feature } from '../../platform/feature.ts';
import { exchangeRoutes } from './exchanges/routes.ts';
import { invariants } from './invariants.ts';
import { quizRoutes } from './quizzes/routes.ts';
import { balanceRoutes } from './routes.ts';
import { videoRoutes } from './videos/routes.ts';

export { adjustPoints } from './adjust.ts';
export { erasePoints } from './erase.ts';
export { exchangeSchema, listOwnExchanges } from './exchanges/view.ts';
export { balanceOf } from './ledger.ts';
export { scheduleQuiz } from './quizzes/schedule.ts';
export { uploadVideo } from './videos/manage.ts';
export { pointEntrySchema, readPoints } from './view.ts';

export const points: Feature = {
  name: 'points',
  routes: [...balanceRoutes, ...videoRoutes, ...quizRoutes, ...exchangeRoutes],
  invariants,
};
