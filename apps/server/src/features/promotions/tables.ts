import type { PromotionInput } from '@single-shift/rules';
import type { Generated } from 'kysely';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    promotions: PromotionInput & {
      id: string;
      createdAt: Date;
      lastWorkerId: string | null;
      delivered: Generated<number>;
      finishedAt: Date | null;
    };
  }
}
