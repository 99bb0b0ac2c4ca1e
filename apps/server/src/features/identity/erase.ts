import type { Tx } from '../../platform/write.ts';
import { discardPhotos } from './documents/photos.ts';

/** No payout may still point at the worker's bank accounts. */
export async function eraseIdentity(tx: Tx, workerId: string): Promise<void> {
  await discardPhotos(tx, { workerId });
  await tx.db.deleteFrom('idDocuments').where('workerId', '=', workerId).execute();
  await tx.db.deleteFrom('bankAccounts').where('workerId', '=', workerId).execute();
}
