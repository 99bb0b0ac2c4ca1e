import type { AgencySettings } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    agency: AgencySettings & { id: string };
  }
}
