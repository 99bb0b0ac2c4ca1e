import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { withProgress } from '../progress.ts';
import { buildWebApps } from '../setup/web-builds.ts';
import { serverAssets } from './server-assets.ts';

const OUTPUT = 'dist';
const WEB_BUILDS = ['apps/mobile/dist', 'apps/office/dist'];

/** Any import by name but that of a workspace, which no registry has. */
const INSTALLED_BY_NPM = /^(?![./]|@single-shift\/)/;

/**
 * Fills `dist/`, which is what npm packs. It mirrors the checkout file for file, so that a path
 * taken from `import.meta.dirname` leads to the same thing in both.
 */
export async function buildPackage(): Promise<void> {
  await buildWebApps();
  await withProgress('Build the package', async () => {
    rmSync(OUTPUT, { recursive: true, force: true });
    await compileProgram();
    for (const path of [...serverAssets(process.cwd()), ...WEB_BUILDS]) {
      cpSync(path, join(OUTPUT, path), { recursive: true });
    }
  });
}

/** Node refuses to run TypeScript from inside node_modules. */
async function compileProgram(): Promise<void> {
  // Not at the top, since this file is loaded before anything is installed.
  const { build } = await import('rolldown');
  await build({
    input: 'apps/server/src/cli/bin.ts',
    platform: 'node',
    external: INSTALLED_BY_NPM,
    output: { dir: OUTPUT, preserveModules: true, preserveModulesRoot: '.' },
  });
}
