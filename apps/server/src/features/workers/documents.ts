import type { DocumentsInput, Profile } from '@single-shift/rules';
import type { Tx } from '../../platform/write.ts';
import type { Worker } from './profile.ts';

/** The worker must be locked. */
export async function storeDocuments(
  { db }: Tx,
  workerId: string,
  seen: DocumentsInput,
): Promise<void> {
  await db
    .updateTable('workers')
    .set({
      id: workerId,
      ...(seen.ageCertificate && { minorDocumentsChecked: true }),
      ...(seen.cardExpiresOn && { cardExpiresOn: seen.cardExpiresOn, cardReminderSent: false }),
      ...(seen.changedDetails && { recheckNeeded: false }),
    })
    .where('id', '=', workerId)
    .execute();
}

export const hasDocuments = (worker: Worker): boolean =>
  worker.minorDocumentsChecked || worker.cardExpiresOn !== null;

/** A paper vouches only for what it was checked against. The worker must be locked. */
export async function askForNewCheck({ db }: Tx, before: Worker, after: Profile): Promise<void> {
  await db
    .updateTable('workers')
    .set({
      recheckNeeded: true,
      ...(before.birthDate !== after.birthDate && { minorDocumentsChecked: false }),
      ...(before.workStatus !== after.workStatus && { cardExpiresOn: null }),
    })
    .where('id', '=', before.id)
    .execute();
}
