import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { Failure } from '../failure.ts';
import { interruption } from './interruption.ts';
import { endProcessGroup } from './process-group.ts';

export interface Command {
  argv: [program: string, ...args: string[]];
  env?: Record<string, string>;
  cwd?: string;
  user?: { uid: number; gid: number } | undefined;
  /** Runs to its end even after Ctrl-C, as clean-up must. */
  uninterruptible?: boolean;
}

/** Runs a command and returns what it printed. A failure's message carries the same. */
export function capture(command: Command): Promise<string> {
  return run(command, 'pipe');
}

/** Like `capture`, for asking what this machine has: a failure is an answer, `undefined`. */
export async function probe(command: Command): Promise<string | undefined> {
  try {
    return await capture(command);
  } catch {
    interruption.throwIfAborted();
    return undefined;
  }
}

/** Runs a command on this terminal. */
export async function attach(command: Command): Promise<void> {
  await run(command, 'inherit');
}

async function run(command: Command, stdio: 'pipe' | 'inherit'): Promise<string> {
  const { argv, env, cwd, user, uninterruptible } = command;
  const [program, ...args] = argv;
  const signal = uninterruptible ? undefined : interruption;
  signal?.throwIfAborted();

  const child = spawn(program, args, {
    ...user,
    cwd,
    env: { ...process.env, ...env },
    stdio: [stdio === 'pipe' ? 'ignore' : stdio, stdio, stdio],
    // A group of its own, because the shell that npm runs scripts in does not pass signals on.
    detached: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }

  const closed = new Promise((resolve) => child.on('close', resolve));
  try {
    await once(child, 'exit', { signal });
  } finally {
    if (child.pid !== undefined) await endProcessGroup(child.pid);
  }
  await closed;

  // Some tools colour their output even for a pipe, which would litter a log.
  output = stripVTControlCharacters(output);
  if (child.exitCode === 0) return output;
  const ending = child.signalCode ?? `exit code ${child.exitCode}`;
  throw new Failure(`${output.trimEnd()}\n\`${argv.join(' ')}\` ended with ${ending}.`.trimStart());
}
