import type { Day } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    heldTimes: {
      workerId: string;
      subjectId: string;
      date: Day;
      startsAt: Date;
      endsAt: Date;
      paidMinutes: number;
    };
  }
}
