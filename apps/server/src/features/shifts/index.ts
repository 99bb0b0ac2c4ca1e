import type { Feature } from '../../platform/feature.ts';
import { cancelUnaccepted } from './applications/acceptance.ts';
import { changeRoutes } from './applications/change-routes.ts';
import { expireUnanswered } from './applications/expire.ts';
import { staffApplicationRoutes } from './applications/staff-routes.ts';
import { workerApplicationRoutes } from './applications/worker-routes.ts';
import { bulkRoutes } from './bulk/routes.ts';
import { askToReconfirm } from './crew/reconfirmation.ts';
import { crewRoutes } from './crew/routes.ts';
import { dayNoticeRoutes } from './day-notices/routes.ts';
import { importRoutes } from './import/routes.ts';
import { invariants } from './invariants.ts';
import { messageRoutes } from './messages/routes.ts';
import { otherDateRoutes } from './other-dates/routes.ts';
import { cancelRoutes } from './postings/cancel-routes.ts';
import { staffPostingRoutes } from './postings/staff-routes.ts';
import { searchRoutes } from './search/routes.ts';
import { venueRoutes } from './venues/routes.ts';
import { passOnLapsedOffers } from './waitlist/lapse.ts';
import { offerJob } from './waitlist/offer.ts';
import { waitlistRoutes } from './waitlist/routes.ts';

export { recordAcceptance } from './applications/acceptance.ts';
export { apply } from './applications/apply.ts';
export { cancelAsAgency } from './applications/cancel.ts';
export { concludeShift, markNoShow, reopenBooking } from './applications/conclude.ts';
export { confirm } from './applications/confirm.ts';
export { decline } from './applications/decline.ts';
export { eraseApplications } from './applications/erase.ts';
export { forgetApplications } from './applications/forget.ts';
export { applicationIdsOf } from './applications/ids.ts';
export { lockApplication, type LockedApplication } from './applications/lock.ts';
export { checkBooked } from './applications/move.ts';
export { noticeAbout, shiftSummary } from './applications/notice.ts';
export { barsApplyingAgain } from './applications/reapplying.ts';
export { reviseWorker } from './applications/revise-worker.ts';
export {
  listStaffApplications,
  readStaffApplication,
  staffApplicationSchema,
  withStaffApplications,
} from './applications/staff-view.ts';
export { conditionsOf, currentTermsOf } from './applications/terms.ts';
export { needsPhoneCall } from './applications/unseen.ts';
export { applicationSchema } from './applications/view.ts';
export { listOwnApplications, readOwnApplication } from './applications/worker-view.ts';
export { saveTemplate } from './bulk/templates.ts';
export { sendDayNotice } from './day-notices/send.ts';
export { isForTheOffice, listOwnMessages, messageSchema } from './messages/view.ts';
export {
  dropMinimumWage,
  minimumWageOf,
  minimumWageOn,
  storeMinimumWage,
} from './minimum-wages.ts';
export { createPosting } from './postings/create.ts';
export { editPosting } from './postings/edit.ts';
export {
  postingSchema,
  readPublishedPosting,
  readPublishedPostings,
  withPostings,
} from './postings/view.ts';
export { chordTo, toMeters } from './search/distance.ts';
export { findPostings } from './search/find.ts';
export { createVenue } from './venues/create.ts';
export { joinLine } from './waitlist/line.ts';
export { listOwnPlaces, ownPlaceSchema } from './waitlist/view.ts';

export const shifts: Feature = {
  name: 'shifts',
  routes: [
    ...searchRoutes,
    ...workerApplicationRoutes,
    ...venueRoutes,
    ...staffPostingRoutes,
    ...bulkRoutes,
    ...importRoutes,
    ...staffApplicationRoutes,
    ...changeRoutes,
    ...cancelRoutes,
    ...dayNoticeRoutes,
    ...crewRoutes,
    ...otherDateRoutes,
    ...waitlistRoutes,
    ...messageRoutes,
  ],
  jobs: [offerJob],
  sweeps: [
    { name: 'pass on lapsed offers', everySeconds: 5, run: passOnLapsedOffers },
    { name: 'expire applications', everySeconds: 5, run: expireUnanswered },
    { name: 'cancel unaccepted changes', everySeconds: 5, run: cancelUnaccepted },
    { name: 'ask to reconfirm', everySeconds: 30, run: askToReconfirm },
  ],
  invariants,
};
