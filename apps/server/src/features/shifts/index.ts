import type { Feature } from '../../platform/feature.ts';
import { expireUnanswered } from './applications/expire.ts';
import { staffApplicationRoutes } from './applications/staff-routes.ts';
import { workerApplicationRoutes } from './applications/worker-routes.ts';
import { dayNoticeRoutes } from './day-notices/routes.ts';
import { invariants } from './invariants.ts';
import { staffPostingRoutes } from './postings/staff-routes.ts';
import { workerPostingRoutes } from './postings/worker-routes.ts';
import { venueRoutes } from './venues/routes.ts';

export { apply } from './applications/apply.ts';
export { concludeShift, reopenBooking } from './applications/conclude.ts';
export { confirm } from './applications/confirm.ts';
export { decline } from './applications/decline.ts';
export { eraseApplications } from './applications/erase.ts';
export { lockApplication, type LockedApplication } from './applications/lock.ts';
export { shiftSummary } from './applications/notice.ts';
export {
  listStaffApplications,
  readStaffApplication,
  staffApplicationSchema,
} from './applications/staff-view.ts';
export { currentTermsOf } from './applications/terms.ts';
export { applicationSchema } from './applications/view.ts';
export { listOwnApplications, upcomingShiftsOf } from './applications/worker-view.ts';
export { sendDayNotice } from './day-notices/send.ts';
export { createPosting } from './postings/create.ts';
export { editPosting } from './postings/edit.ts';
export { createVenue } from './venues/create.ts';

export const shifts: Feature = {
  name: 'shifts',
  routes: [
    ...workerPostingRoutes,
    ...workerApplicationRoutes,
    ...venueRoutes,
    ...staffPostingRoutes,
    ...staffApplicationRoutes,
    ...dayNoticeRoutes,
  ],
  sweeps: [{ name: 'expire applications', everySeconds: 5, run: expireUnanswered }],
  invariants,
};
