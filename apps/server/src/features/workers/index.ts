import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export { eraseProfile } from './erase.ts';
export { lockWorker, lockWorkers } from './lock.ts';
export {
  findProfile,
  profileSchema,
  setIdStatus,
  storeProfile,
  withWorkers,
  type Worker,
} from './profile.ts';

export const workers: Feature = { name: 'workers', routes };
