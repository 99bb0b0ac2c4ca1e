import { createHash } from 'node:crypto';
import { globSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_INPUTS = [
  '**/node_modules',
  '**/*.test.*',
  '{apps,bench,packages}/*/{dist*,coverage,test,ios,android}',
];

/** Expo and Vite write these settings into what they build. */
const INLINED_SETTING = /^(?:EXPO_PUBLIC|VITE)_/;

/** A hash of everything that a workspace's build depends on. */
export function buildFingerprint(root: string, workspace: string, env: NodeJS.ProcessEnv): string {
  const inputs = [
    `${workspace}/**`,
    `${workspace}/.env*`,
    'packages/**',
    'package-lock.json',
    'tsconfig.base.json',
  ];
  const files = globSync(inputs, { cwd: root, exclude: NOT_INPUTS })
    .filter((path) => statSync(join(root, path)).isFile())
    .toSorted();
  const settings = Object.keys(env)
    .filter((name) => INLINED_SETTING.test(name))
    .toSorted();

  const hash = createHash('sha256');
  for (const path of files) hash.update(`${path}\0`).update(readFileSync(join(root, path)));
  for (const name of settings) hash.update(`${name}=${env[name]}\0`);
  return hash.digest('hex');
}
