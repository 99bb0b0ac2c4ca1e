import { setTimeout as sleep } from 'node:timers/promises';
import { contextFor, type Services } from './context.ts';
import type { Job, Sweep } from './feature.ts';

/** Starts working jobs and repeating sweeps. The function it returns stops the sweeps. */
export async function startBackground(services: Services, jobs: Job[], sweeps: Sweep[]) {
  const asSystem = () => contextFor(services, { kind: 'system' });
  const stopping = new AbortController();
  const { signal } = stopping;

  await services.jobs.work(async ({ name, subjectId }) => {
    const job = jobs.find((known) => known.name === name);
    if (!job) throw new Error(`No job is named ${name}`);
    await job.run(asSystem(), subjectId);
  });

  async function repeat(sweep: Sweep): Promise<void> {
    while (!signal.aborted) {
      await sweep
        .run(asSystem())
        .catch((error: unknown) => services.log.error({ err: error }, `${sweep.name} failed`));
      await sleep(sweep.everySeconds * 1000, undefined, { signal }).catch(() => undefined);
    }
  }
  const loops = sweeps.map(repeat);

  return async (): Promise<void> => {
    stopping.abort();
    await Promise.all(loops);
  };
}
