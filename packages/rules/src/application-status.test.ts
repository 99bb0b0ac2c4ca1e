import { expect, test } from 'vitest';
import {
  APPLICATION_STATUSES,
  applicationExpiry,
  canMove,
  SECTION_STATUSES,
} from './application-status.ts';

const at = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}+09:00`);

test('these are all the moves there are', () => {
  const moves = APPLICATION_STATUSES.flatMap((from) =>
    APPLICATION_STATUSES.filter((to) => canMove(from, to)).map((to) => `${from} ${to}`),
  );
  expect(moves).toEqual([
    'applied confirmed',
    'applied declined',
    'applied withdrawn',
    'confirmed cancelled',
    'confirmed completed',
    'confirmed no_show',
  ]);
});

test('each status is in exactly one section', () => {
  expect(Object.values(SECTION_STATUSES).flat().toSorted()).toEqual(
    APPLICATION_STATUSES.toSorted(),
  );
});

test.for([
  ['10T09:00', '13T09:00'],
  ['18T09:00', '20T07:00'],
  ['20T06:59', '20T07:00'],
  ['20T07:00', '20T10:00'],
  ['20T09:30', '20T10:00'],
] as const)(
  'for a shift on 20T10:00, an application made on %s expires on %s',
  ([applied, expiry]) => {
    expect(
      applicationExpiry({ appliedAt: at(applied), startsAt: at('20T10:00'), expiryHours: 72 }),
    ).toEqual(at(expiry));
  },
);
