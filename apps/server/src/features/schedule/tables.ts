import type { Day, FreeTime, HeldTimeKind, SchoolHoliday, WorkOnDay } from '@single-shift/rules';
import type { JSONColumnType } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    otherJobs: WorkOnDay & { workerId: string };
    schoolHolidays: SchoolHoliday & { id: string; workerId: string };
    freeTimes: {
      workerId: string;
      weeklyHours: JSONColumnType<FreeTime['weeklyHours']>;
      busyBlocks: JSONColumnType<FreeTime['busyBlocks']>;
    };
    heldTimes: {
      workerId: string;
      kind: HeldTimeKind;
      subjectId: string;
      date: Day;
      startsAt: Date;
      endsAt: Date;
      paidMinutes: number;
    };
  }
}
