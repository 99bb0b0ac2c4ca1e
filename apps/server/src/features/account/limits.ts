import type { DocumentsInput, OtherJobInput, SchoolHoliday } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../platform/context.ts';
import { notFound } from '../../platform/problem.ts';
import { type Tx, write } from '../../platform/write.ts';
import { dropSchoolHoliday, storeOtherJob, storeSchoolHoliday } from '../schedule/index.ts';
import { reviseWorker } from '../shifts/index.ts';
import { lockWorker, storeDocuments } from '../workers/index.ts';

/** Each of these moves a worker's limits, so each is refused if a shift of theirs would then be unlawful. */
const reviseLimits = (
  context: Context,
  action: string,
  workerId: string,
  change: (tx: Tx) => Promise<void>,
) =>
  write(context, action, async (tx) => {
    const worker = await lockWorker(tx, workerId);
    if (worker.deleted) throw notFound();
    await reviseWorker(tx, worker, () => change(tx));
    return workerId;
  });

export const declareOtherJob = (context: Context<WorkerActor>, job: OtherJobInput) =>
  reviseLimits(context, 'other_job.declare', context.actor.id, (tx) =>
    storeOtherJob(tx, context.actor.id, job),
  );

export const recordDocuments = (context: Context, workerId: string, seen: DocumentsInput) =>
  reviseLimits(context, 'worker.record_documents', workerId, (tx) =>
    storeDocuments(tx, workerId, seen),
  );

export const addSchoolHoliday = (context: Context, workerId: string, holiday: SchoolHoliday) =>
  reviseLimits(context, 'worker.add_holiday', workerId, (tx) =>
    storeSchoolHoliday(tx, workerId, holiday),
  );

export const removeSchoolHoliday = (context: Context, workerId: string, holidayId: string) =>
  reviseLimits(context, 'worker.remove_holiday', workerId, (tx) =>
    dropSchoolHoliday(tx, workerId, holidayId),
  );
