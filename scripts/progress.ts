// Progress goes to standard error, so that standard output belongs to the command being run.
import { styleText } from 'node:util';
import { interruption } from './process/interruption.ts';

const REMINDER_MS = 30_000;

const marks = {
  running: styleText('dim', '…', { stream: process.stderr }),
  passed: styleText('green', '✓', { stream: process.stderr }),
  failed: styleText('red', '✗', { stream: process.stderr }),
};

export function report(state: keyof typeof marks, text: string): void {
  console.error(`${marks[state]} ${text}`);
}

/** Returns a function that tells the time passed since this call, such as "1 min 5 s". */
export function startStopwatch(): () => string {
  const startMs = performance.now();
  return () => {
    const seconds = Math.round((performance.now() - startMs) / 1000);
    return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
  };
}

/** Says when the work starts and how it ends, and during a long one that it is still going. */
export async function withProgress<Result>(
  title: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const elapsed = startStopwatch();
  const reportTime = (state: keyof typeof marks) => report(state, `${title} (${elapsed()})`);
  report('running', title);
  const reminder = setInterval(reportTime, REMINDER_MS, 'running');
  try {
    const result = await work();
    reportTime('passed');
    return result;
  } catch (error) {
    if (!interruption.aborted) reportTime('failed');
    throw error;
  } finally {
    clearInterval(reminder);
  }
}
