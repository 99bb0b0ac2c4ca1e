import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export {
  heldTimesAround,
  heldTimesFrom,
  holdShift,
  holdTraining,
  releaseTime,
} from './held-times.ts';

export const schedule: Feature = { name: 'schedule', routes };
