import { expect, test } from 'vitest';
import { inputErrorOf } from './input-error.ts';
import { postingForm } from './posting.ts';

const TYPED = {
  venueId: '01a2e9ec-6de5-734c-b9be-a25a521e2eb9',
  title: '配膳',
  category: 'bridal',
  date: '2027-01-09',
  startTime: '09:00',
  endTime: '15:00',
  breakMinutes: '0',
  hourlyYen: '1400',
  dailyWageYen: '',
  slots: '3',
};

const errorsOf = (changes: object) =>
  postingForm
    .safeParse({ ...TYPED, ...changes }, { reportInput: true })
    .error?.issues.map(inputErrorOf) ?? [];

test('a shift belongs to the day on which it starts, and reading it again changes nothing', () => {
  const posting = postingForm.parse({ ...TYPED, startTime: '25:00', endTime: '29:00' });

  expect(posting).toMatchObject({
    date: '2027-01-10',
    startTime: '01:00',
    endTime: '05:00',
    deadline: new Date('2027-01-10T01:00+09:00'),
  });
  expect(postingForm.parse(JSON.parse(JSON.stringify(posting)))).toEqual(posting);
});

test.for([
  ['15:00', 0, undefined],
  ['15:01', 0, 45],
  ['17:45', 45, undefined],
  ['17:46', 45, 60],
] as const)(
  'from 09:00 to %s with a break of %i, the break needed is %s',
  ([endTime, breakMinutes, minimum]) => {
    expect(errorsOf({ endTime, breakMinutes })).toEqual(
      minimum ? [{ field: 'breakMinutes', code: 'break_too_short', minimum }] : [],
    );
  },
);

test.for([
  [{ endTime: '34:00' }, 'endTime', 'over_a_day'],
  [{ endTime: '10:00', breakMinutes: 60 }, 'breakMinutes', 'break_too_long'],
  [{ hourlyYen: '' }, 'hourlyYen', 'required'],
  [{ deadline: '2027-01-09T09:01' }, 'deadline', 'after_start'],
  [{ date: 'soon', deadline: '2027-01-09T09:01' }, 'date', 'not_date'],
] as const)('%o names %s', ([changes, field, code]) => {
  expect(errorsOf(changes)).toEqual([{ field, code }]);
});
