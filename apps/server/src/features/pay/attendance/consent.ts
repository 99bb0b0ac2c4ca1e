import { awaitingConsentYen } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from '../../shifts/index.ts';
import { openEntries } from '../earnings/open-entries.ts';

/** Records that the worker agreed to have an overpayment taken from their next pay. */
export const recordConsent = (context: Context, applicationId: string, note: string) =>
  write(context, 'attendance.record_consent', async (tx) => {
    await lockApplication(tx, applicationId);
    const open = await openEntries(tx.db).where('applicationId', '=', applicationId).execute();
    if (awaitingConsentYen(open) === 0) throw refused({ code: 'nothing_to_recover' });

    const owedBack = open.filter((entry) => entry.amountYen < 0 && !entry.consented);
    await tx.db
      .insertInto('recoveryConsents')
      .values(owedBack.map((entry) => ({ entryId: entry.id, note, createdAt: tx.now })))
      .execute();
    return applicationId;
  });
