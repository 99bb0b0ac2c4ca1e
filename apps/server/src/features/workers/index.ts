import type { Feature } from '../../platform/feature.ts';
import { remindOfExpiringCards } from './card-reminders.ts';
import { routes } from './routes.ts';

export { askForNewCheck, hasDocuments, storeDocuments } from './documents.ts';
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

export const workers: Feature = {
  name: 'workers',
  routes,
  sweeps: [{ name: 'remind of expiring cards', everySeconds: 600, run: remindOfExpiringCards }],
};
