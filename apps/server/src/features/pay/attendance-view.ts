import { z } from 'zod';
import type { Db } from '../../platform/db/tables.ts';
import { approvedYenOf } from '../ledger/index.ts';

export const attendanceSchema = z
  .object({
    applicationId: z.string(),
    checkIn: z.date(),
    checkOut: z.date(),
    breakMinutes: z.int(),
    workedMinutes: z.int(),
    approvedYen: z.int(),
    approvedAt: z.date(),
  })
  .meta({ id: 'Attendance' });

export const readAttendance = (db: Db, applicationId: string) =>
  db
    .selectFrom('attendances')
    .selectAll()
    .select((row) =>
      approvedYenOf(row.ref('attendances.applicationId')).$notNull().as('approvedYen'),
    )
    .where('applicationId', '=', applicationId)
    .executeTakeFirstOrThrow();
