import { expect, test } from 'vitest';
import { temporaryTree } from '../test/temporary-tree.ts';
import { buildFingerprint } from './build-fingerprint.ts';

function fingerprintWith(files, env = {}) {
  const root = temporaryTree({ 'apps/office/src/main.tsx': 'first', ...files });
  return buildFingerprint(root, 'apps/office', env);
}

test.each([
  'apps/office/src/main.tsx',
  'apps/office/src/features/distance/new.tsx',
  'apps/office/vite.config.ts',
  'apps/office/.env.local',
  'packages/rules/src/pay.ts',
  'package-lock.json',
])('a change to %s makes the build stale', (path) => {
  expect(fingerprintWith({ [path]: 'changed' })).not.toBe(fingerprintWith({}));
});

test.each([
  'apps/office/dist/index.html',
  'apps/office/node_modules/library/index.js',
  'apps/server/src/system.ts',
  'packages/rules/src/pay.test.ts',
])('a change to %s does not', (path) => {
  expect(fingerprintWith({ [path]: 'changed' })).toBe(fingerprintWith({}));
});

test('only settings that are written into the build count', () => {
  expect(fingerprintWith({}, { VITE_TILES: 'none' })).not.toBe(fingerprintWith({}));
  expect(fingerprintWith({}, { PORT: '4000' })).toBe(fingerprintWith({}));
});
