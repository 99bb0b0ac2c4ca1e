import { acceptChange } from '../../../src/features/shifts/applications/acceptance.ts';
import {
  cancelAsAgency,
  cancelAsWorker,
} from '../../../src/features/shifts/applications/cancel.ts';
import { withdraw } from '../../../src/features/shifts/applications/withdraw.ts';
import { apply, confirm, decline } from '../../../src/features/shifts/index.ts';
import { joinLine, leaveLine } from '../../../src/features/shifts/waitlist/line.ts';
import * as model from '../model/bookings.ts';
import { DAY, HOUR } from '../model/books.ts';
import * as slots from '../model/slots.ts';
import { aPosting, isAhead } from './postings.ts';
import { aMember, anApplication, ofAMember, step } from './step.ts';

/** Above any that a booking's terms reach, so it stands for the newest. */
const NEWEST_VERSION = 1000;

const isFull = (posting) => slots.filled(posting) >= posting.slots;
const anApplicant = anApplication(({ status }) => status === 'applied');
const aBooking = anApplication(({ status }) => status === 'confirmed');
const aChangedBooking = anApplication(({ awaitsAnswer }) => awaitsAnswer);

const aPlaceInLine =
  (suits) =>
  ({ choose, books }) =>
    choose(
      books.postings
        .filter((posting) => isAhead(posting, books))
        .flatMap((posting) => posting.line.map((place) => ({ ...place, posting }))),
      suits,
    );

const applyTo = ({ asWorker, books }, { worker, posting }) =>
  asWorker(
    worker,
    (self) => apply(self, posting.id),
    (id) => model.apply(books, worker, posting, id),
  );

/** Rules break at their edges, so a deadline that is near is often met to the minute. */
function dawdleUntil({ dice, books }, deadline) {
  const isNear = deadline > books.now && deadline < books.now + 8 * HOUR;
  if (isNear && dice.chance(0.4)) books.now = deadline + dice.between(-1, 1);
}

export const bookingSteps = [
  step(
    'apply',
    150,
    aPosting((posting) => !isFull(posting)),
    (world, posting) => applyTo(world, { worker: aMember(world), posting }),
  ),

  step('confirm', 70, anApplicant, (world, application) => {
    dawdleUntil(world, application.expiresAt);
    return world.asStaff(
      (staff) => confirm(staff, application.id),
      () => model.confirm(world.books, application),
    );
  }),

  step('decline', 6, anApplicant, ({ asStaff }, application) =>
    asStaff(
      (staff) => decline(staff, application.id, null),
      () => model.decline(application),
    ),
  ),

  step('withdraw', 8, ofAMember(anApplicant), ({ asWorker }, application) =>
    asWorker(
      application.worker,
      (self) => withdraw(self, application.id),
      () => model.withdraw(application),
    ),
  ),

  step('cancel as worker', 16, ofAMember(aBooking), (world, application) => {
    dawdleUntil(world, application.terms.start - DAY);
    return world.asWorker(
      application.worker,
      (self) => cancelAsWorker(self, application.id),
      () => model.cancelAsWorker(world.books, application),
    );
  }),

  step('cancel as agency', 7, aBooking, ({ asStaff, dice }, application) => {
    const cause = dice.pick(['employer', 'employer', 'worker_absence', 'disaster']);
    return asStaff(
      (staff) => cancelAsAgency(staff, application.id, { cause, reason: '中止' }),
      () => model.cancel(application, cause),
    );
  }),

  step('accept change', 5, ofAMember(aChangedBooking), ({ asWorker }, application) =>
    asWorker(
      application.worker,
      (self) => acceptChange(self, application.id, NEWEST_VERSION),
      () => model.acceptChange(application),
    ),
  ),

  step('join line', 45, aPosting(isFull), (world, posting) => {
    const worker = aMember(world);
    return world.asWorker(
      worker,
      (self) => joinLine(self, posting.id),
      () => slots.joinLine(world.books, worker, posting),
    );
  }),

  step('leave line', 4, aPlaceInLine(), ({ asWorker }, { worker, posting }) =>
    asWorker(
      worker,
      (self) => leaveLine(self, posting.id),
      () => slots.leaveLine(worker, posting),
    ),
  ),

  step(
    'take offer',
    40,
    aPlaceInLine(({ offerUntil }) => offerUntil),
    (world, place) => {
      dawdleUntil(world, place.offerUntil);
      return applyTo(world, place);
    },
  ),
];
