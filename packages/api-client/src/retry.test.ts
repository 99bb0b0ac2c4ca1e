import { expect, test } from 'vitest';
import { shouldReadAgain } from './retry.ts';
import { ApiError } from './unwrap.ts';

const triesAfter = (error: Error) =>
  [0, 1, 2, 3, 4].filter((failures) => shouldReadAgain(failures, error)).length;
const problem = (status: number, code: string) =>
  new ApiError({ status, code, title: '', detail: '' });

test('a read waits out an outage, but not a refusal or a bug', () => {
  expect(triesAfter(problem(503, 'unavailable'))).toBe(3);
  expect(triesAfter(new TypeError('Failed to fetch'))).toBe(1);
  expect(triesAfter(problem(404, 'not_found'))).toBe(0);
  expect(triesAfter(problem(500, 'server_error'))).toBe(0);
});
