import type { Feature } from '../../platform/feature.ts';
import { bankRoutes } from './bank/routes.ts';
import { discardAbandonedUploads } from './documents/abandoned.ts';
import { staffDocumentRoutes } from './documents/staff-routes.ts';
import { workerDocumentRoutes } from './documents/worker-routes.ts';
import { invariants } from './invariants.ts';

export { approveAccount } from './bank/approve.ts';
export { readingsOf } from './bank/directory.ts';
export { saveBankAccount } from './bank/save.ts';
export {
  bankAccountSchema,
  currentBankAccount,
  readBankAccounts,
  unsealBankAccount,
  unsealed,
} from './bank/view.ts';
export { verifyIdentity } from './documents/review.ts';
export { submitIdentity } from './documents/submit.ts';
export { startUpload, uploadPhoto } from './documents/upload.ts';
export { identitySchema, readIdentity } from './documents/view.ts';
export { eraseIdentity } from './erase.ts';

export const identity: Feature = {
  name: 'identity',
  routes: [...workerDocumentRoutes, ...staffDocumentRoutes, ...bankRoutes],
  sweeps: [{ name: 'discard abandoned uploads', everySeconds: 3600, run: discardAbandonedUploads }],
  invariants,
};
