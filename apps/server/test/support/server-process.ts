import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import readline from 'node:readline';
import { NODE_FLAGS } from '../../src/cli/node-flags.ts';

const MAIN = path.join(import.meta.dirname, '../../src/cli/main.ts');
const SHIFTABLE_CLOCK = path.join(import.meta.dirname, 'shiftable-clock.ts');

type Settings = Record<string, string>;

/** Only what a test names, so that a developer's own DATABASE_URL is never touched. */
const environment = (settings: Settings) => ({ PORT: '0', TZ: 'America/Los_Angeles', ...settings });

/** Runs a command of the real program to its end. */
export function runCommand(args: string[], settings: Settings, input = '') {
  return new Promise<{ code: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(
      process.execPath,
      [MAIN, ...args],
      { env: environment(settings) },
      (_error, stdout, stderr) => resolve({ code: child.exitCode, stdout, stderr }),
    );
    child.stdin?.end(input);
  });
}

export type ServerProcess = Awaited<ReturnType<typeof startServer>>;

/** Starts the real program on a free port of the loopback address. */
export async function startServer(
  command: 'serve' | 'demo',
  settings: Settings,
  preloads: string[] = [],
) {
  const imports = [SHIFTABLE_CLOCK, ...preloads].map((file) => `--import=${file}`);
  const child = spawn(process.execPath, [...NODE_FLAGS, ...imports, MAIN, command], {
    env: environment(settings),
    // The fullest log is for a test to read, and would drown the rest on screen.
    stdio: ['ignore', 'pipe', settings.LOG_LEVEL === 'debug' ? 'pipe' : 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const output: string[] = [];
  if (child.stderr) readline.createInterface(child.stderr).on('line', (line) => output.push(line));
  const origin = await new Promise<string>((resolve, reject) => {
    if (child.stdout) {
      readline.createInterface(child.stdout).on('line', (line) => {
        output.push(line);
        const address = /running at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    child.on('exit', (code) => reject(new Error(`The server stopped with code ${code}`)));
  });

  return {
    origin,
    pid: child.pid,
    output,
    async setClockOffset(ms: number): Promise<void> {
      child.send(ms);
      await once(child, 'message');
    },
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
