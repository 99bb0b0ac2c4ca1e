import type { Day, RecordedTimes, WorkedMinutes } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    attendances: RecordedTimes &
      WorkedMinutes & { applicationId: string; workerId: string; workDate: Day; approvedAt: Date };
  }
}
