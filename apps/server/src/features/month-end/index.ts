import type { Feature } from '../../platform/feature.ts';
import { bankFileRoutes } from './bank-file/routes.ts';
import { settleFiles } from './bank-file/settle.ts';
import { closeRoutes } from './close/routes.ts';
import { runCloses } from './close/run.ts';
import { sheetRoutes } from './sheets/routes.ts';

export { forgetLedgerDetails } from './forget.ts';
export { saveOriginator } from './bank-file/originator.ts';
export { keepLedgerSex } from './sheets/ledger-sex.ts';

export const monthEnd: Feature = {
  name: 'month-end',
  routes: [...closeRoutes, ...bankFileRoutes, ...sheetRoutes],
  sweeps: [
    { name: 'run closes', everySeconds: 1, run: runCloses },
    { name: 'settle bank files', everySeconds: 1, run: settleFiles },
  ],
};
