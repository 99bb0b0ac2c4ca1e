import { existsSync, readFileSync } from 'node:fs';
import { capture } from '../process/run.ts';
import { withProgress } from '../progress.ts';

type Packages = Record<string, { version?: string; optional?: boolean }>;

/** npm's own record of what it installed, so an install made by hand counts too. */
const INSTALL_RECORD = 'node_modules/.package-lock.json';

export async function installDependencies(): Promise<void> {
  const installed = existsSync(INSTALL_RECORD) ? readPackages(INSTALL_RECORD) : undefined;
  if (installed && satisfiesLock(installed, readPackages('package-lock.json'))) return;

  // `npm ci` empties node_modules first, which is slow, and fatal to a server running from it.
  const install = installed ? ['install', '--no-save'] : ['ci'];
  await withProgress('Install dependencies', () =>
    capture({ argv: ['npm', ...install, '--include=dev', '--loglevel=error'] }),
  );
}

export function satisfiesLock(installed: Packages, locked: Packages): boolean {
  return Object.entries(locked)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) => {
      const found = installed[path];
      // An optional package that is absent is one for another platform.
      return found ? found.version === version : optional;
    });
}

function readPackages(lockFile: string): Packages {
  return (JSON.parse(readFileSync(lockFile, 'utf8')) as { packages: Packages }).packages;
}
