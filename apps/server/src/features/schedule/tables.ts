import type { Day, HeldTimeKind, SchoolHoliday, WorkOnDay } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    otherJobs: WorkOnDay & { workerId: string };
    schoolHolidays: SchoolHoliday & { id: string; workerId: string };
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
