import type { Day, HeldTimeKind } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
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
