import type { AgencySettings } from '@single-shift/rules';

declare module '../../platform/db/tables.ts' {
  interface Tables {
    agency: Required<AgencySettings> & { id: string };
  }
}
