import { setImmediate as nextTurn } from 'node:timers/promises';
import { Failure } from '../failure.ts';
import { interruption } from '../process/interruption.ts';
import { buildWebApps } from '../setup/web-builds.ts';

const ENTRY = 'apps/server/src/cli/bin.ts';
const COMMANDS_THAT_SERVE_PAGES = new Set(['demo', 'serve']);

/** Becomes the server's program, so that its streams, signals and exit code are the user's own. */
export async function cli(args: string[]): Promise<void> {
  if (!process.execve)
    throw new Failure('These commands need Linux or macOS. On Windows, use WSL.');
  const command = args.find((arg) => !arg.startsWith('-')) ?? '';
  if (COMMANDS_THAT_SERVE_PAGES.has(command)) await buildWebApps();

  // A Ctrl-C that has arrived but not yet been handled would be lost with this process.
  await nextTurn();
  interruption.throwIfAborted();
  process.execve(process.execPath, [process.execPath, ENTRY, ...args], process.env);
}
