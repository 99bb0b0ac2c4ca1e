import { dayOf, type Suspension } from '@single-shift/rules';
import type { Context } from '../../platform/context.ts';
import { invalidField, notFound } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { notify } from '../notifications/index.ts';
import type { Worker } from './profile.ts';

/** It stops new applications alone. Bookings stand, and earned pay stays available. */
export const suspendApplying = (
  context: Context,
  workerId: string,
  { lastDay, reason }: Suspension,
) =>
  write(context, 'worker.suspend', async (tx) => {
    if (lastDay < dayOf(tx.now)) throw invalidField('lastDay', { code: 'in_past' });
    await setSuspension(tx, workerId, { suspendedUntil: lastDay, suspensionReason: reason });
    await notify(
      tx,
      workerId,
      { type: 'suspension', until: lastDay, reason },
      { alsoByMail: true },
    );
    return workerId;
  });

export const liftSuspension = (context: Context, workerId: string) =>
  write(context, 'worker.lift_suspension', async (tx) => {
    await setSuspension(tx, workerId, { suspendedUntil: null, suspensionReason: null });
    await notify(tx, workerId, { type: 'suspension', until: null });
    return workerId;
  });

const setSuspension = (
  { db }: Tx,
  id: string,
  suspension: Pick<Worker, 'suspendedUntil' | 'suspensionReason'>,
) =>
  db
    .updateTable('workers')
    .set(suspension)
    .where((worker) => worker.and({ id, deleted: false }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
