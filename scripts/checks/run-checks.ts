import { availableParallelism } from 'node:os';
import { Failure } from '../failure.ts';
import { interruption } from '../process/interruption.ts';
import { report, startStopwatch, withProgress } from '../progress.ts';

export interface Check {
  title: string;
  /** Throws when the check fails. Text that it returns is shown when it passes. */
  run: () => Promise<string | void>;
}

interface Outcome {
  title: string;
  state: 'passed' | 'failed';
  duration: string;
}

/** Most checks use several cores themselves, so more at once would only make tests time out. */
const AT_ONCE = Math.max(2, Math.floor(availableParallelism() / 2));

/** Runs the stages in order and each one's checks side by side. A failure stops none of the rest. */
export async function runChecks(...stages: Check[][]): Promise<void> {
  const elapsed = startStopwatch();
  const outcomes: Outcome[] = [];
  for (const stage of stages) {
    const waiting = stage.values();
    const lanes = Array.from({ length: AT_ONCE }, async () => {
      for (const check of waiting) {
        if (!interruption.aborted) outcomes.push(await runCheck(check));
      }
    });
    await Promise.all(lanes);
    interruption.throwIfAborted();
  }
  summarise(outcomes, elapsed());
}

async function runCheck({ title, run }: Check): Promise<Outcome> {
  const elapsed = startStopwatch();
  try {
    const output = await withProgress(title, run);
    if (output) showIndented(output);
    return { title, state: 'passed', duration: elapsed() };
  } catch (error) {
    if (!interruption.aborted)
      showIndented(error instanceof Failure ? error.message : String(error));
    return { title, state: 'failed', duration: elapsed() };
  }
}

function showIndented(output: string): void {
  console.error(`${output.trim().replaceAll(/^(?=.)/gm, '    ')}\n`);
}

function summarise(outcomes: Outcome[], totalDuration: string): void {
  const width = Math.max(...outcomes.map(({ title }) => title.length));
  console.error('\nSummary');
  for (const { title, state, duration } of outcomes) {
    report(state, `${title.padEnd(width)}  ${duration.padStart(11)}`);
  }

  const failed = outcomes.filter(({ state }) => state === 'failed').length;
  if (failed > 0) {
    throw new Failure(`\n${failed} of ${outcomes.length} checks failed, in ${totalDuration}.`);
  }
  console.error(`\nAll ${outcomes.length} checks passed, in ${totalDuration}.`);
}
