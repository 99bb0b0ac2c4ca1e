import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryTree } from './test/temporary-tree.ts';

test.for([
  { command: 'install', builds: false },
  { command: 'ci', builds: false },
  { command: 'pack', builds: true },
])('`npm $command` in a checkout builds the package: $builds', ({ command, builds }) => {
  const project = { name: 'checkout', version: '1.0.0' };
  const checkout = temporaryTree({
    'package.json': JSON.stringify({
      ...project,
      type: 'module',
      scripts: { prepare: 'node scripts/prepare.js' },
    }),
    'package-lock.json': JSON.stringify({ lockfileVersion: 3, packages: { '': project } }),
    'scripts/prepare.js': readFileSync(join(import.meta.dirname, 'prepare.js'), 'utf8'),
    'scripts/launch.js': "import fs from 'node:fs'; fs.writeFileSync('built', '');",
  });

  execFileSync('npm', [command, '--offline', '--no-audit', '--silent'], { cwd: checkout });

  expect(existsSync(join(checkout, 'built'))).toBe(builds);
});
