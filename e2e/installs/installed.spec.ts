import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import manifest from '../../package.json' with { type: 'json' };
import { CHECKOUT } from './install.ts';
import { test } from './test.ts';

/** `expo-server-sdk` is only the server's client for the push service. */
const BUILD_TOOL =
  /node_modules\/@?(?:expo(?!-server-sdk)|react|metro|vite|rolldown|typescript|workbox|babel)/;

test('it installs without Expo or any build tool', ({ folder }) => {
  const { packages } = JSON.parse(fs.readFileSync(path.join(folder, 'package-lock.json'), 'utf8'));

  expect(Object.keys(packages)).toContain('node_modules/fastify');
  expect(Object.keys(packages).filter((name) => BUILD_TOOL.test(name))).toEqual([]);
});

test('it holds every migration, and its licence', ({ folder }) => {
  const installed = path.join(folder, 'node_modules/single-shift');
  const migrations = 'apps/server/src/platform/db/migrations';

  expect(fs.readdirSync(path.join(installed, 'dist', migrations))).toEqual(
    fs.readdirSync(path.join(CHECKOUT, migrations)),
  );
  expect(fs.readdirSync(installed)).toEqual(expect.arrayContaining(['LICENSE', 'CHANGELOG.md']));
});

test('it tells its version and its commands', async ({ run }) => {
  expect(await run(['--version'])).toBe(`${manifest.version}\n`);
  expect(await run(['--help'])).toMatch(/demo.+serve.+DATA_DIR/s);
});

test('it tells a Node that is too old what it needs', async ({ run }) => {
  const actOld = "delete(process.getBuiltinModule('crypto').argon2)";
  const env = { NODE_OPTIONS: `--import=data:text/javascript,${actOld}` };

  await expect(run(['demo'], { env })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Single Shift needs Node >=24.7, and this is Node'),
  });
});
