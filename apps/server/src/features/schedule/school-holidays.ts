import type { SchoolHoliday } from '@single-shift/rules';
import { z } from 'zod';
import { newId } from '../../platform/ids.ts';
import { notFound } from '../../platform/problem.ts';
import type { Tx } from '../../platform/write.ts';

export const schoolHolidaySchema = z
  .object({ id: z.string(), firstDay: z.string(), lastDay: z.string() })
  .meta({ id: 'SchoolHoliday' });

/** The worker must be locked, here and below. */
export async function storeSchoolHoliday({ db }: Tx, workerId: string, holiday: SchoolHoliday) {
  await db
    .insertInto('schoolHolidays')
    .values({ id: newId(), workerId, ...holiday })
    .execute();
}

export async function dropSchoolHoliday({ db }: Tx, workerId: string, id: string) {
  await db
    .deleteFrom('schoolHolidays')
    .where((holiday) => holiday.and({ id, workerId }))
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
