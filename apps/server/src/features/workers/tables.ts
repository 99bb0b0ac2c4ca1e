import type { Day, IdStatus, Profile } from '@single-shift/rules';
import type { Generated } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    workers: Profile & {
      id: string;
      idStatus: Generated<IdStatus>;
      deleted: Generated<boolean>;
      suspendedUntil: Day | null;
      suspensionReason: string | null;
      minorDocumentsChecked: Generated<boolean>;
      cardExpiresOn: Day | null;
      cardReminderSent: Generated<boolean>;
      recheckNeeded: Generated<boolean>;
    };
    workerSearchKeys: { workerId: string; key: string };
  }
}
