import { attendanceForm, correctionForm } from '@single-shift/rules';
import { recordConsent } from '../../../src/features/pay/attendance/consent.ts';
import { correct } from '../../../src/features/pay/attendance/correct.ts';
import { reverse } from '../../../src/features/pay/attendance/reverse.ts';
import { approve } from '../../../src/features/pay/index.ts';
import { markNoShow } from '../../../src/features/shifts/applications/conclude.ts';
import * as model from '../model/wages.ts';
import { instantOf } from '../world.ts';
import { anApplication, step } from './step.ts';

const REASON = '確認しました';

const aStartedShift = anApplication(
  ({ status, terms }, books) => status === 'confirmed' && terms.start <= books.now,
);
const aRecord =
  (...statuses) =>
  ({ choose, books }) =>
    choose(books.applications.slice(-100), ({ status }) => statuses.includes(status));
const anOverpaidShift = anApplication(model.isOverpaid);

function someHours(dice, { start, end, breakMinutes }) {
  const from = start + dice.pick([0, 0, dice.between(-30, 45)]);
  const to = end + dice.pick([0, dice.between(-80, 240)]);
  const [checkIn, checkOut] = [from, to].map((minute) => instantOf(minute).toISOString());
  return {
    hours: { from, to, breakMinutes },
    form: { checkIn, checkOut, breakMinutes, reason: REASON },
  };
}

export const attendanceSteps = [
  step('approve', 90, aStartedShift, ({ asStaff, dice, books }, application) => {
    const { hours, form } = someHours(dice, application.terms);
    return asStaff(
      (staff) => approve(staff, application.id, attendanceForm.parse(form)),
      () => model.approve(books, application, hours),
    );
  }),

  step('mark no-show', 8, aStartedShift, ({ asStaff, books }, application) =>
    asStaff(
      (staff) => markNoShow(staff, application.id),
      () => model.markNoShow(books, application),
    ),
  ),

  step('correct', 12, aRecord('completed'), ({ asStaff, dice, books }, application) => {
    const { hours, form } = someHours(dice, application.terms);
    return asStaff(
      (staff) => correct(staff, application.id, correctionForm.parse(form)),
      () => model.correct(books, application, hours),
    );
  }),

  step('reverse', 4, aRecord('completed', 'no_show'), ({ asStaff, books }, application) =>
    asStaff(
      (staff) => reverse(staff, application.id, REASON),
      () => model.reverse(books, application),
    ),
  ),

  step('consent to recovery', 6, anOverpaidShift, ({ asStaff }, application) =>
    asStaff(
      (staff) => recordConsent(staff, application.id, REASON),
      () => model.consentToRecovery(application),
    ),
  ),
];
