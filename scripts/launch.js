// Runs main.ts on a Node that is new enough, fetching one if it must. This file is plain
// JavaScript because it has to start on Node 20, which cannot run TypeScript.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import { join } from 'node:path';

const NODE_VERSION = '24.16.0';
const prefix = join(import.meta.dirname, '..', '.tools', `node-${NODE_VERSION}`);

/** The server hashes passwords with crypto.argon2, which came with Node 24.7. */
function isNodeNewEnough() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 7);
}

/**
 * Runs a program to its end, passing signals on, and gives its exit code as a shell would.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').StdioOptions} stdio
 * @returns {Promise<number>}
 */
async function run(program, args, stdio) {
  const child = spawn(program, args, { stdio });
  for (const signal of /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP'])) {
    process.on(signal, () => child.kill(signal));
  }
  await once(child, 'exit');
  return child.signalCode ? 128 + constants.signals[child.signalCode] : (child.exitCode ?? 1);
}

async function installNode() {
  // Written last, so that an interrupted download is not taken for a whole one.
  const marker = join(prefix, '.complete');
  if (existsSync(marker)) return;

  console.error(`Node ${process.versions.node} is too old. Getting ${NODE_VERSION} into .tools/`);
  rmSync(prefix, { recursive: true, force: true });
  const options = ['--yes', '--quiet', '--override-channels', '--channel=conda-forge'];
  const args = ['create', ...options, '--prefix', prefix, `nodejs=${NODE_VERSION}`];
  const exitCode = await run('micromamba', args, ['ignore', process.stderr, 'inherit']).catch(
    () => 127,
  );
  if (exitCode !== 0) {
    console.error(
      'Could not get it. Install Node 24.7 or newer (https://nodejs.org), or micromamba ' +
        '(https://mamba.readthedocs.io) with access to conda-forge, and try again.',
    );
    process.exit(exitCode);
  }
  writeFileSync(marker, '');
}

if (isNodeNewEnough()) {
  await import('./main.ts');
} else {
  await installNode();
  const args = [join(import.meta.dirname, 'main.ts'), ...process.argv.slice(2)];
  process.exitCode = await run(join(prefix, 'bin', 'node'), args, 'inherit');
}
