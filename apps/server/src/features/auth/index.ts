import type { Feature } from '../../platform/feature.ts';
import { adminRoutes } from './admin-routes.ts';
import { resetMailJob } from './reset-password.ts';
import { forgetExpiredSessions } from './sessions.ts';
import { staffSessionRoutes } from './staff-session-routes.ts';
import { workerRoutes } from './worker-routes.ts';

export { eraseAccount, findAccount, lockAccount, readAccount } from './accounts.ts';
export { findCaller } from './find-caller.ts';
export { askForPassword, lockIfSamePassword } from './sign-in.ts';
export { signUp } from './sign-up.ts';
export { addApiToken, addStaff, resetAuthenticator } from './staff-accounts.ts';
export { hasAdmin, readStaffByEmail } from './staff-view.ts';

export const auth: Feature = {
  name: 'auth',
  routes: [...workerRoutes, ...staffSessionRoutes, ...adminRoutes],
  jobs: [resetMailJob],
  sweeps: [{ name: 'forget sessions', everySeconds: 3600, run: forgetExpiredSessions }],
};
