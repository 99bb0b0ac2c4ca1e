import { execFileSync } from 'node:child_process';
import { mkdirSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import config from '../../.dependency-cruiser.ts';
import { temporaryTree } from '../test/temporary-tree.ts';

const SERVER = 'apps/server/src';
const PHONE = 'apps/mobile/src';
const OFFICE = 'apps/office/src';

const LAWFUL_TREE = {
  'node_modules/zod/index.js': '',
  'node_modules/expo-location/index.js': '',
  'packages/rules/package.json': '{ "exports": "./src/index.ts" }',
  'packages/rules/src/index.ts': "import 'zod';",
  'packages/words/src/index.ts': "import '@single-shift/rules';",
  'packages/api-client/package.json': '{ "exports": "./src/index.ts" }',
  'packages/api-client/src/index.ts': '',
  'apps/server/test/support.ts': "import '../src/adapters/mailer.ts';",
  [`${SERVER}/platform/clock.ts`]: '',
  [`${SERVER}/platform/database.ts`]: "import './clock.ts';",
  [`${SERVER}/adapters/mailer.ts`]: "import '../features/auth/index.ts';",
  [`${SERVER}/features/auth/index.ts`]: "import './sign-in.ts';",
  [`${SERVER}/features/auth/sign-in.ts`]: "import '../../platform/clock.ts';",
  [`${SERVER}/features/auth/sign-in.test.ts`]: "import '../../../test/support.ts';",
  [`${SERVER}/features/shifts/index.ts`]: "import '../auth/index.ts';",
  [`${SERVER}/system.ts`]: "import './features/shifts/index.ts';",
  [`${SERVER}/cli/main.ts`]: "import '../system.ts'; import '../adapters/mailer.ts';",
  [`${PHONE}/data/api.ts`]: "import '@single-shift/api-client';",
  [`${PHONE}/device/location.ts`]: "import 'expo-location';",
  [`${PHONE}/features/home/home.tsx`]: "import type { Posting } from '@single-shift/api-client';",
  [`${PHONE}/app/index.tsx`]: "import '../features/home/home'; export default () => <></>;",
  [`${OFFICE}/features/venues/venues.tsx`]: '',
};

/** The rule, a file that breaks it, and what that file imports. */
const VIOLATIONS = [
  ['no-cycles', `${SERVER}/platform/clock.ts`, './database.ts'],
  ['imports-resolve', `${PHONE}/ui/a.ts`, './missing'],
  ['apps-stay-apart', `${OFFICE}/a.ts`, '../../mobile/src/data/api.ts'],
  ['source-imports-no-test-code', `${SERVER}/a.ts`, '../test/support.ts'],
  ['packages-import-no-app', 'packages/api-client/src/a.ts', `../../../${SERVER}/system.ts`],
  ['rules-is-pure', 'packages/rules/src/a.ts', 'node:fs'],
  ['words-imports-only-rules', 'packages/words/src/a.ts', 'zod'],
  ['features-import-earlier-features', `${SERVER}/features/auth/a.ts`, '../shifts/index.ts'],
  ['features-meet-through-index', `${SERVER}/features/pay/a.ts`, '../auth/sign-in.ts'],
  ['features-are-used-through-index', `${SERVER}/demo/a.ts`, '../features/auth/sign-in.ts'],
  ['features-are-listed', `${SERVER}/features/authors/a.ts`, 'zod'],
  ['platform-stands-alone', `${SERVER}/platform/a.ts`, '../features/auth/index.ts'],
  ['features-ignore-composition', `${SERVER}/features/pay/a.ts`, '../../system.ts'],
  ['only-cli-chooses-adapters', `${SERVER}/a.ts`, './adapters/mailer.ts'],
  ['client-features-stay-apart', `${PHONE}/features/search/a.ts`, '../home/home'],
  ['client-features-stay-apart', `${OFFICE}/features/today/a.ts`, '../venues/venues.tsx'],
  ['shared-code-imports-no-feature', `${PHONE}/components/a.ts`, '../features/home/home'],
  ['only-data-calls-the-api', `${OFFICE}/features/today/a.ts`, '@single-shift/api-client'],
  ['only-device-touches-the-phone', `${PHONE}/features/search/a.ts`, 'expo-location'],
];

function violationsIn(files) {
  const root = temporaryTree(files);
  mkdirSync(join(root, 'node_modules/@single-shift'));
  for (const name of ['rules', 'api-client']) {
    symlinkSync(join(root, 'packages', name), join(root, 'node_modules/@single-shift', name));
  }
  const report = execFileSync(
    resolve('node_modules/.bin/depcruise'),
    ['--config', resolve('.dependency-cruiser.ts'), '--output-type=json', 'apps', 'packages'],
    { cwd: root, encoding: 'utf8' },
  );
  return JSON.parse(report).summary.violations.map(
    ({ rule, from }) => `${rule.severity} ${rule.name} ${from}`,
  );
}

test('a tree that keeps the rules passes', () => {
  expect(violationsIn(LAWFUL_TREE)).toEqual([]);
});

test('a planted violation of each rule is caught', () => {
  const files = { ...LAWFUL_TREE };
  for (const [, file, imported] of VIOLATIONS) {
    files[file] = `${files[file] ?? ''} import '${imported}';`;
  }

  const expected = VIOLATIONS.map(([rule, file]) => `error ${rule} ${file}`);
  expect(violationsIn(files).toSorted()).toEqual(expected.toSorted());
});

test('every rule has a planted violation', () => {
  const rules = [...config.forbidden, ...config.required].map(({ name }) => name);
  expect(new Set(VIOLATIONS.map(([rule]) => rule))).toEqual(new Set(rules));
});
