import type { ReportKind } from '@single-shift/rules';
import type { Generated } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    shiftFeedback: {
      id: string;
      applicationId: string;
      workerId: string;
      venueId: string;
      asPosted: boolean;
    };
    privateReports: {
      id: string;
      applicationId: string;
      kind: ReportKind;
      sealedBody: Uint8Array;
      handled: Generated<boolean>;
      createdAt: Date;
    };
  }
}
