import { setTimeout as sleep } from 'node:timers/promises';

const GRACE_MS = 10_000;
const POLL_MS = 25;

/** Ends a program and all that it started: as Ctrl-C would, and by force if that is ignored. */
export async function endProcessGroup(leaderPid: number): Promise<void> {
  const deadline = performance.now() + GRACE_MS;
  signalGroup(leaderPid, 'SIGINT');
  while (signalGroup(leaderPid, 0)) {
    if (performance.now() > deadline) {
      signalGroup(leaderPid, 'SIGKILL');
      return;
    }
    await sleep(POLL_MS);
  }
}

/** Tells whether the group still had a member to signal. */
function signalGroup(leaderPid: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(-leaderPid, signal);
  } catch {
    return false;
  }
}
