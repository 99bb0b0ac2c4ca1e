import type { RecordedTimes } from '@single-shift/rules';
import type { GeneratedAlways } from 'kysely';
import type { EntryHeading, PayLines } from './entries.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    earningEntries: Omit<EntryHeading, keyof RecordedTimes> &
      PayLines & {
        id: string;
        workerId: string;
        workerName: string;
        checkIn: Date | null;
        checkOut: Date | null;
        breakMinutes: number | null;
        amountYen: GeneratedAlways<number>;
        createdAt: Date;
      };
  }
}
