import { expect, test } from 'vitest';
import { satisfiesLock } from './dependencies.ts';

const locked = {
  '': { version: '0.1.0' },
  'node_modules/zod': { version: '4.0.0' },
  'node_modules/fsevents': { version: '2.0.0', optional: true },
};

test("another platform's optional package may be absent", () => {
  expect(satisfiesLock({ 'node_modules/zod': { version: '4.0.0' } }, locked)).toBe(true);
});

test('a missing package or another version calls for an install', () => {
  expect(satisfiesLock({}, locked)).toBe(false);
  expect(satisfiesLock({ 'node_modules/zod': { version: '3.0.0' } }, locked)).toBe(false);
});
