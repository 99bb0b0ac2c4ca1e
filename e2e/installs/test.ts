import { spawn } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test as base } from '@playwright/test';
import { endProcessGroup } from '../../scripts/process/process-group.ts';
import { confine } from '../support/confine.ts';
import { execute, install, pathWith, type Source } from './install.ts';

/** `--no` keeps npx from fetching a package of this name should the installed one be broken. */
const PROGRAM = ['--no', '--', 'single-shift'];

interface Fixtures {
  /** Runs a command to its end and gives its standard output. It rejects if the command fails. */
  run: (args: string[], options?: { input?: string; env?: object }) => Promise<string>;
  command: 'demo' | 'serve';
  server: { origin: string; output: string };
}

/** Nothing else, so that a developer's own DATABASE_URL is never touched. */
const SETTINGS = {
  PATH: pathWith(process.execPath),
  PORT: '0',
  npm_config_offline: 'true',
  npm_config_update_notifier: 'false',
};

export const test = base.extend<Fixtures, { source: Source; folder: string }>({
  source: ['tarball', { option: true, scope: 'worker' }],
  folder: [
    async ({ source }, provide) => {
      await using scratch = await fs.mkdtempDisposable(path.join(os.tmpdir(), 'single-shift-'));
      await provide(await install(source, scratch.path));
    },
    { scope: 'worker', timeout: 20 * 60_000 },
  ],
  command: ['serve', { option: true }],
  context: async ({ context }, provide) => {
    await confine(context);
    await provide(context);
  },
  run: ({ folder }, provide) =>
    provide(async (args, { input, env } = {}) => {
      const running = execute('npx', [...PROGRAM, ...args], {
        cwd: folder,
        env: { ...SETTINGS, ...env },
      });
      running.child.stdin!.end(input);
      return (await running).stdout;
    }),
  server: async ({ folder, command }, provide) => {
    const server = spawn('npx', [...PROGRAM, command], {
      cwd: folder,
      env: SETTINGS,
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    await using cleanUp = new AsyncDisposableStack();
    cleanUp.defer(() => endProcessGroup(server.pid));
    // It prints its addresses and advice in one write, once it is listening.
    const output = await new Promise<string>((resolve, reject) => {
      server.stdout.setEncoding('utf8').on('data', resolve);
      server.on('exit', (code) => reject(new Error(`The server stopped with code ${code}`)));
    });
    await provide({ origin: /running at (\S+)/.exec(output)![1], output });
  },
});

/** For tests of a running server, which their pages and requests are aimed at. */
export const serverTest = test.extend({
  baseURL: ({ server }, provide) => provide(server.origin),
});
