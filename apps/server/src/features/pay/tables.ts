import type {
  Breach,
  Day,
  DisputeInput,
  PayoutKind,
  PayoutStatus,
  RecordedTimes,
  TaxBand,
} from '@single-shift/rules';
import type { Generated, GeneratedAlways } from 'kysely';
import type { TaxLine } from './tax/lines.ts';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    attendances: RecordedTimes & {
      applicationId: string;
      sequence: GeneratedAlways<number>;
      workerId: string;
      employerId: string;
      workDate: Day;
      workedMinutes: GeneratedAlways<number>;
      nightMinutes: Generated<number>;
      dailyOvertimeMinutes: Generated<number>;
      overtimeMinutes: Generated<number>;
      extraYen: number;
      sentHomeEarly: Generated<boolean>;
      breaches: Breach[];
      approvedAt: Date;
    };
    clockCodes: { postingId: string; code: string };
    clockings: { applicationId: string; clockedInAt: Date | null; clockedOutAt: Date | null };
    hourDisputes: DisputeInput & {
      id: string;
      applicationId: string;
      status: 'open' | 'upheld' | 'refused';
      answer: string | null;
      createdAt: Date;
    };
    employmentRuns: {
      workerId: string;
      employerId: string;
      lastWorkedOn: Day;
      dailyTableEndsOn: Day;
    };
    taxBands: TaxBand & { effectiveFrom: Day };
    recoveryConsents: { entryId: string; note: string; createdAt: Date };
    payouts: {
      id: string;
      kind: PayoutKind;
      status: PayoutStatus;
      provider: string | null;
      workerId: string;
      workerName: string;
      bankAccountId: string | null;
      bankFileId: string | null;
      amountYen: number;
      taxYen: number;
      feeYen: number;
      netYen: GeneratedAlways<number>;
      requestedAt: Date;
      requestedOn: Day;
      expectedOn: Day;
      settledAt: Date | null;
      failureReason: string | null;
      disputed: Generated<boolean>;
    };
    payoutItems: { payoutId: string; entryId: string; live: Generated<boolean> };
    payoutTaxes: TaxLine & { payoutId: string };
  }
}
