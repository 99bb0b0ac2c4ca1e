import type {
  BankFileStatus,
  CloseStatus,
  Day,
  LedgerSex,
  LeftOverReason,
  Originator,
} from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    originator: Originator & { id: string };
    monthCloses: {
      id: string;
      month: Day;
      status: CloseStatus;
      lastWorkerId: string | null;
      workersDone: number;
      workersInAll: number;
    };
    bankFiles: {
      id: string;
      closeId: string;
      status: BankFileStatus;
      transferOn: Day;
      failureReason: string | null;
      createdAt: Date;
    };
    leftOvers: { closeId: string; workerId: string; reason: LeftOverReason; amountYen: number };
    ledgerSexes: { workerId: string; sex: LedgerSex };
  }
}
