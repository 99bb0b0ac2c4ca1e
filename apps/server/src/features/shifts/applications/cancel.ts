import {
  atLeastMinimum,
  type Cancellation,
  cancellationYen,
  fullName,
  workerMayCancel,
} from '@single-shift/rules';
import { sql } from 'kysely';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { NO_PAY, postDifference } from '../../ledger/index.ts';
import { minimumWageOn } from '../minimum-wages.ts';
import { lockApplication, type LockedApplication } from './lock.ts';
import { checkMove, type Ending, moveApplication } from './move.ts';
import { acceptedConditions } from './terms.ts';
import { markUnseen } from './unseen.ts';

/** The percentage is the one that the worker's notice promised. */
async function costOfCancelling(tx: Tx, application: LockedApplication) {
  const { terms, compensationPercent } = await acceptedConditions(tx, application);
  const { minimumYen } = await tx.db
    .selectNoFrom(
      minimumWageOn(sql.val(application.posting.prefecture), sql.val(terms.date)).as('minimumYen'),
    )
    .executeTakeFirstOrThrow();
  return { terms, yen: cancellationYen(atLeastMinimum(terms, minimumYen), compensationPercent) };
}

/** A cancellation cannot be undone, so hours that were worked could never be recorded or paid. */
async function checkWorkNotBegun({ db, now }: Tx, { id, startsAt, worker }: LockedApplication) {
  if (now <= startsAt) return;
  const clocking = db.selectFrom('clockings').selectAll().where('applicationId', '=', id);
  if (await clocking.executeTakeFirst())
    throw refused({ code: 'work_has_begun', workerName: fullName(worker) });
}

/** Ends a booking, posts what the worker is owed for that, and gives the amount. */
export async function cancelBooking(
  tx: Tx,
  application: LockedApplication,
  ending: Ending,
): Promise<number> {
  checkMove(application, 'cancelled');
  if (!application.awaitsAcceptance) await checkWorkNotBegun(tx, application);
  const { id, worker, posting } = application;
  let compensationYen = 0;
  if (ending.cause === 'employer') {
    const { terms, yen } = await costOfCancelling(tx, application);
    const heading = {
      applicationId: id,
      employerId: posting.employerId,
      workDate: terms.date,
      dailyPayOk: terms.dailyPayOk,
    };
    compensationYen = await postDifference(
      tx,
      worker,
      { ...heading, kind: 'compensation', reason: ending.reason ?? null },
      { ...NO_PAY, compensationYen: yen },
    );
  }
  await moveApplication(tx, application, 'cancelled', { ...ending, compensationYen });
  if (tx.actor.kind !== 'worker') await markUnseen(tx, application);
  return compensationYen;
}

/** Nobody pays more than they were shown. */
export function checkCost({ costYen }: Cancellation, actualYen: number): void {
  if (costYen !== undefined && costYen !== actualYen)
    throw refused({ code: 'cost_changed', costYen: actualYen });
}

/** Leaving over a change of time or place is the employer's cancellation, however late it comes. */
export const cancelAsWorker = (context: Context<WorkerActor>, applicationId: string) =>
  write(context, 'application.cancel', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    checkMove(application, 'cancelled');
    const { awaitsAcceptance, startsAt } = application;
    if (!awaitsAcceptance && !workerMayCancel(startsAt, tx.now))
      throw refused({ code: 'too_late_to_cancel' });
    await cancelBooking(tx, application, { cause: awaitsAcceptance ? 'employer' : 'worker' });
    return applicationId;
  });

/** What a worker tells the office counts as it would have in the app. */
function causeOfAbsence({ awaitsAcceptance, startsAt }: LockedApplication, now: Date) {
  if (awaitsAcceptance) throw refused({ code: 'change_not_accepted' });
  return workerMayCancel(startsAt, now) ? 'worker' : 'worker_absence';
}

export const cancelAsAgency = (
  context: Context,
  applicationId: string,
  cancellation: Cancellation,
) =>
  write(context, 'application.cancel', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    const { cause: given, reason } = cancellation;
    const cause = given === 'worker_absence' ? causeOfAbsence(application, tx.now) : given;
    checkCost(cancellation, await cancelBooking(tx, application, { cause, reason }));
    return applicationId;
  });
