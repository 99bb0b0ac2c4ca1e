import type { Feature } from '../../platform/feature.ts';
import { attendanceRoutes } from './attendance/routes.ts';
import { autoApproveJob } from './clock/auto-approve.ts';
import { clockRoutes } from './clock/routes.ts';
import { disputeRoutes } from './disputes/routes.ts';
import { earningRoutes } from './earnings/routes.ts';
import { invariants } from './invariants.ts';
import { exchangeWithProvider, sendTransferJob } from './payouts/provider.ts';
import { staffPayoutRoutes } from './payouts/staff-routes.ts';
import { workerPayoutRoutes } from './payouts/worker-routes.ts';

export { approve } from './attendance/approve.ts';
export { raiseToMinimum } from './attendance/raise-to-minimum.ts';
export { eraseDisputeWords } from './disputes/erase.ts';
export { earningSchema, listEarnings } from './earnings/list.ts';
export { isInNoPayout, openEntries } from './earnings/open-entries.ts';
export { withheldYenOf } from './earnings/payslips.ts';
export { forgetPayments } from './forget.ts';
export { forgetPayoutAccounts } from './payouts/erase.ts';
export { fileWaiting, takeOutOfFile, waitsForFile } from './payouts/filing.ts';
export { waitingPayouts } from './payouts/holds.ts';
export { lockPayout } from './payouts/lock.ts';
export { openPayout, openPayouts } from './payouts/open.ts';
export { quoteEach, unpaidEntries } from './payouts/quote.ts';
export { requestPayout } from './payouts/request.ts';
export { settle, settleByHand } from './payouts/settle.ts';
export { listOwnPayouts, payoutSchema, readPayout } from './payouts/view.ts';
export { dropTaxTable, listTaxTables, storeTaxTable } from './tax/bands.ts';

export const pay: Feature = {
  name: 'pay',
  routes: [
    ...earningRoutes,
    ...workerPayoutRoutes,
    ...attendanceRoutes,
    ...clockRoutes,
    ...disputeRoutes,
    ...staffPayoutRoutes,
  ],
  jobs: [sendTransferJob, autoApproveJob],
  sweeps: [
    { name: 'exchange with the payout provider', everySeconds: 1, run: exchangeWithProvider },
  ],
  invariants,
};
