import { atOnce, type Caller } from '../support/caller.ts';
import { install } from '../support/installation.ts';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two server processes, started at the same moment on one empty PostgreSQL database. */
export async function startCluster({ preloads = [] as string[], settings = {} } = {}) {
  const installation = await install('postgres', settings);
  const [first, second] = await Promise.all([
    installation.start('serve', preloads),
    installation.start('serve', preloads),
  ]);
  const arranger = await installation.arranger(first);
  return {
    ...installation,
    ...arranger,
    servers: [first, second] as const,
    addWorkers: (count: number) => atOnce(count, () => arranger.addWorker()),
    /** Sends even turns to one process and odd turns to the other. */
    via: (turn: number, caller: Caller) => caller.at((turn % 2 === 0 ? first : second).origin),
  };
}

/** How many replies had each outcome: `ok`, or a problem's code. */
export function tally(replies: { status: number; body: { code: string } }[]) {
  const groups = Map.groupBy(replies, ({ status, body }) => (status < 300 ? 'ok' : body.code));
  return Object.fromEntries([...groups].map(([outcome, group]) => [outcome, group.length]));
}
