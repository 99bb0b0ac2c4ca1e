import { dayOf, paidMinutes, type ShiftTimes, spanOf } from '@single-shift/rules';
import { sql } from 'kysely';
import type { Tables } from '../../platform/db/tables.ts';
import type { Tx } from '../../platform/write.ts';

/** Holds the time, or moves an existing hold to it. The worker must be locked. */
async function hold({ db }: Tx, held: Tables['heldTimes']): Promise<void> {
  await db
    .insertInto('heldTimes')
    .values(held)
    .onConflict((conflict) => conflict.columns(['workerId', 'subjectId']).doUpdateSet(held))
    .execute();
}

export const holdShift = (
  tx: Tx,
  workerId: string,
  shift: ShiftTimes & { id: string },
  kind: 'shift' | 'offer' = 'shift',
) =>
  hold(tx, {
    workerId,
    kind,
    subjectId: shift.id,
    date: shift.date,
    ...spanOf(shift),
    paidMinutes: paidMinutes(shift),
  });

export const holdTraining = (
  tx: Tx,
  workerId: string,
  { id, startsAt, endsAt }: { id: string; startsAt: Date; endsAt: Date },
) =>
  hold(tx, {
    workerId,
    kind: 'training',
    subjectId: id,
    date: dayOf(startsAt),
    startsAt,
    endsAt,
    paidMinutes: 0,
  });

export async function releaseTime({ db }: Tx, workerId: string, subjectId: string) {
  await db
    .deleteFrom('heldTimes')
    .where((held) => held.and({ workerId, subjectId }))
    .execute();
}

export async function releaseTimes({ db }: Tx, holds: { workerId: string; subjectId: string }[]) {
  const [workers, subjects] = [
    holds.map((held) => held.workerId),
    holds.map((held) => held.subjectId),
  ];
  await sql`delete from held_times
    where (worker_id, subject_id) in (select * from unnest(${workers}::uuid[], ${subjects}::uuid[]))`.execute(
    db,
  );
}

/** Once a shift has been worked, its real length counts toward the limits. */
export async function recountShift(
  { db }: Tx,
  workerId: string,
  subjectId: string,
  minutes: number,
) {
  await db
    .updateTable('heldTimes')
    .set({ paidMinutes: minutes })
    .where((held) => held.and({ workerId, subjectId }))
    .execute();
}
