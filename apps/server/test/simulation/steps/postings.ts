import { postingEditForm, postingForm } from '@single-shift/rules';
import { createPosting, editPosting } from '../../../src/features/shifts/index.ts';
import { cancelPosting } from '../../../src/features/shifts/postings/cancel.ts';
import { closePosting, publishPosting } from '../../../src/features/shifts/postings/publication.ts';
import { POSTING } from '../../support/samples.ts';
import * as model from '../model/bookings.ts';
import { DAY, HOUR, dateAt, timeAt } from '../model/books.ts';
import { step } from './step.ts';

/** Few enough that workers compete for them. */
const MOST_ON_OFFER = 10;

export const isAhead = (posting, books) => posting.terms.start > books.now;

export const aPosting =
  (suits = (_posting) => true) =>
  ({ choose, books }) =>
    choose(books.postings, (posting) => isAhead(posting, books) && suits(posting));

function someTimes({ dice, books }) {
  const start = books.now - (books.now % 30) + 30 * dice.between(1, (4 * DAY) / 30);
  const length = dice.pick([130, 4 * HOUR, 6 * HOUR, 8 * HOUR + 45, 9 * HOUR, 13 * HOUR]);
  return { start, end: start + length, breakMinutes: length > 6 * HOUR ? HOUR : 0 };
}

const formFor = ({ venue, terms: { start, end, ...pay }, confirmsItself, ...posting }) => ({
  ...POSTING,
  ...posting,
  ...pay,
  venueId: venue.id,
  date: dateAt(start),
  startTime: timeAt(start),
  endTime: timeAt(end),
  autoConfirm: confirmsItself ? 'all' : 'off',
});

function aNewPosting(world) {
  const { dice, books, venues } = world;
  const onOffer = books.postings.filter((posting) => posting.isOpen && isAhead(posting, books));
  if (onOffer.length >= MOST_ON_OFFER) return undefined;
  return {
    venue: dice.pick(venues),
    terms: {
      ...someTimes(world),
      hourlyYen: dice.between(1400, 2100),
      transportYen: dice.pick([0, 500]),
    },
    slots: dice.between(1, 3),
    dailyPayOk: dice.chance(0.8),
    confirmsItself: dice.chance(0.25),
  };
}

export const postingSteps = [
  step('post', 80, aNewPosting, ({ asStaff, books }, posting) =>
    asStaff(
      (staff) => createPosting(staff, postingForm.parse(formFor(posting))),
      (id) => model.post(books, { ...posting, id }),
    ),
  ),

  step('edit posting', 16, aPosting(), (world, posting) => {
    const { asStaff, dice, books } = world;
    const terms = { ...posting.terms, ...(dice.chance(0.6) && someTimes(world)) };
    terms.hourlyYen += dice.pick([0, 0, 0, 50, -1]);
    const slots = Math.max(1, posting.slots + dice.pick([0, 0, 0, 1, -1]));
    const form = postingEditForm.parse(formFor({ ...posting, terms, slots }));
    return asStaff(
      (staff) => editPosting(staff, posting.id, form),
      () => model.editPosting(books, posting, terms, slots),
    );
  }),

  step('cancel posting', 2, aPosting(), ({ asStaff, dice }, posting) => {
    const cancellation = { cause: dice.pick(['employer', 'disaster']), reason: '中止' };
    return asStaff(
      (staff) => cancelPosting(staff, posting.id, cancellation),
      () => model.cancelPosting(posting, cancellation.cause),
    );
  }),

  step('close posting', 2, aPosting(), ({ asStaff }, posting) =>
    asStaff(
      (staff) => closePosting(staff, posting.id),
      () => model.closePosting(posting),
    ),
  ),

  step(
    'reopen posting',
    6,
    aPosting(({ isOpen }) => !isOpen),
    ({ asStaff, books }, posting) =>
      asStaff(
        (staff) => publishPosting(staff, posting.id),
        () => model.reopenPosting(books, posting),
      ),
  ),
];
