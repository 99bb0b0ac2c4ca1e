import {
  addMs,
  type ClockInput,
  type ManualClock,
  MINUTE_MS,
  takesClocking,
} from '@single-shift/rules';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { invalidField, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { readAgency } from '../../agency/index.ts';
import {
  checkBooked,
  lockApplication,
  type LockedApplication,
  recordAcceptance,
} from '../../shifts/index.ts';
import { autoApproveJob } from './auto-approve.ts';
import { checkClockCode, countCodeTry } from './code.ts';
import { readClocking } from './read.ts';

/** A clock-out this soon after the clock-in is the same scan again. */
const SAME_SCAN_MS = 5 * MINUTE_MS;

const COLUMNS = { in: 'clockedInAt', out: 'clockedOutAt' } as const;

async function stamp(tx: Tx, application: LockedApplication, direction: 'in' | 'out', at: Date) {
  const { id: applicationId } = application;
  const time = { [COLUMNS[direction]]: at };
  await tx.db
    .insertInto('clockings')
    .values({ applicationId, ...time })
    .onConflict((conflict) => conflict.column('applicationId').doUpdateSet(time))
    .execute();
  // Turning up at the new time and place is accepting them.
  if (application.awaitsAcceptance) await recordAcceptance(tx, applicationId);
  if (direction === 'out' && (await readAgency(tx.db)).autoApprove)
    await tx.enqueue(autoApproveJob, applicationId);
}

/** The first scan of each kind stands, so a second does no harm. */
export async function clockWithCode(
  context: Context<WorkerActor>,
  applicationId: string,
  { direction, code }: ClockInput,
) {
  await countCodeTry(context);
  return write(context, 'attendance.clock', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    const { clockedInAt, clockedOutAt } = await readClocking(tx.db, applicationId);
    const isRepeat =
      direction === 'in' ? clockedInAt : clockedInAt && tx.now < addMs(clockedInAt, SAME_SCAN_MS);
    if (clockedOutAt || isRepeat) return applicationId;

    checkBooked(application);
    if (!takesClocking(application, tx.now)) throw refused({ code: 'not_clocking_time' });
    await checkClockCode(tx, application.postingId, code);
    await stamp(tx, application, direction, tx.now);
    return applicationId;
  });
}

/** For a worker with no phone, or no signal in the basement. */
export const clockByHand = (
  context: Context,
  applicationId: string,
  { direction, at }: ManualClock,
) =>
  write(context, 'attendance.clock_by_hand', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    checkBooked(application);
    const time = at ?? tx.now;
    if (time > tx.now) throw invalidField('at', { code: 'in_future' });
    if (!takesClocking(application, time)) throw refused({ code: 'not_clocking_time' });
    const clocking = await readClocking(tx.db, applicationId);
    clocking[COLUMNS[direction]] = time;
    const { clockedInAt, clockedOutAt } = clocking;
    if (clockedInAt && clockedOutAt && clockedOutAt <= clockedInAt)
      throw invalidField('at', { code: 'not_after_start' });
    await stamp(tx, application, direction, time);
    return applicationId;
  });
