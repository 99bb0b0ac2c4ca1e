import type { StaffRole } from '@single-shift/rules';
import type { Generated } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    accounts: {
      id: string;
      email: string;
      passwordHash: string;
      passwordResetAt: Date | null;
      agreedAt: Date;
      deletedAt: Date | null;
      createdAt: Date;
    };
    staff: {
      id: string;
      name: string;
      role: StaffRole;
      email: string | null;
      passwordHash: string | null;
      disabled: Generated<boolean>;
      createdAt: Date;
    };
    sessions: {
      id: string;
      tokenHash: string;
      workerId: string | null;
      staffId: string | null;
      createdAt: Date;
      expiresAt: Date | null;
    };
    authenticators: {
      id: string;
      staffId: string;
      sealedSecret: Uint8Array;
      recoveryCodeHashes: string[];
      confirmed: Generated<boolean>;
      lastStep: number | null;
      createdAt: Date;
    };
    resetCodes: { workerId: string; codeHash: string; expiresAt: Date; givenByPhone: boolean };
  }
}
