import { isAbsence } from '@single-shift/rules';
import { type Expression, sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from '../applications/lock.ts';

export const reliabilitySchema = z
  .object({
    completedCount: z.int(),
    noShowCount: z.int(),
    absenceCount: z
      .int()
      .describe('Bookings called off inside 24 hours. Excused ones count nowhere.'),
  })
  .meta({ id: 'Reliability' });

export const reliabilityOf = (workerId: Expression<string>) =>
  sql<z.output<typeof reliabilitySchema>>`(
    select jsonb_build_object(
      'completedCount', count(*) filter (where past.status = 'completed'),
      'noShowCount', count(*) filter (where past.status = 'no_show' and not past.excused),
      'absenceCount', count(*) filter (where past.end_cause = 'worker_absence' and not past.excused))
    from applications past where past.worker_id = ${workerId})`;

export const readReliability = async (db: Db, workerId: string) =>
  (await db.selectNoFrom(reliabilityOf(sql.val(workerId)).as('facts')).executeTakeFirstOrThrow())
    .facts;

export const setExcused = (context: Context, id: string, excused: boolean) =>
  write(context, 'application.excuse', async (tx) => {
    const application = await lockApplication(tx, id);
    if (!isAbsence(application))
      throw refused({ code: 'wrong_status', currentStatus: application.status });
    await tx.db.updateTable('applications').set({ excused }).where('id', '=', id).execute();
    return id;
  });
