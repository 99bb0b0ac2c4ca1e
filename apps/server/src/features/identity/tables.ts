import type { AccountType, DocType, PhotoSide } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    idDocuments: {
      workerId: string;
      docType: DocType;
      submittedAt: Date | null;
      rejectionReason: string | null;
    };
    idPhotos: { workerId: string; side: PhotoSide; fileId: string };
    bankAccounts: {
      id: string;
      workerId: string;
      isCurrent: boolean;
      bankCode: string;
      branchCode: string;
      type: AccountType;
      sealedNumber: Uint8Array;
      lastDigits: string;
      holderKana: string;
      needsApproval: boolean;
      createdAt: Date;
    };
  }
}
