import { tiesLeft } from '@single-shift/rules';
import type { Context, WorkerActor } from '../../platform/context.ts';
import type { Job } from '../../platform/feature.ts';
import { refused } from '../../platform/problem.ts';
import { write } from '../../platform/write.ts';
import { askForPassword, eraseAccount, lockIfSamePassword } from '../auth/index.ts';
import { dropFeed } from '../calendar/index.ts';
import { eraseFeedback } from '../feedback/index.ts';
import { eraseIdentity } from '../identity/index.ts';
import { eraseSavedSearches } from '../matching/index.ts';
import { keepLedgerSex } from '../month-end/index.ts';
import { eraseRecipient } from '../notifications/index.ts';
import { eraseDisputeWords, forgetPayoutAccounts } from '../pay/index.ts';
import { erasePoints } from '../points/index.ts';
import { eraseDeclarations } from '../schedule/index.ts';
import { eraseApplications } from '../shifts/index.ts';
import { giveUpComingSeats } from '../training/index.ts';
import { eraseProfile, lockWorkers } from '../workers/index.ts';
import { previewDeletion } from './deletion-preview.ts';

/** The tables in which a person's details stood as plain text. */
const PERSONAL_TABLES = [
  'accounts',
  'workers',
  'worker_search_keys',
  'outbox',
  'notifications',
  'device_tokens',
  'day_notices',
  'free_times',
  'saved_searches',
  'messages',
  'hour_disputes',
  'bank_accounts',
];

export const scrubJob: Job = { name: 'scrub', run: ({ scrub }) => scrub(PERSONAL_TABLES) };

/** Erases the person, and keeps the wage records that the Labour Standards Act, art. 109, requires. */
export async function deleteAccount(
  context: Context<WorkerActor>,
  password: string,
  address: string,
) {
  const account = await askForPassword(context, password, address);
  const workerId = context.actor.id;
  return write(context, 'account.delete', async (tx) => {
    const { email } = await lockIfSamePassword(tx, account);
    await lockWorkers(tx, [workerId]);
    const { ties } = await previewDeletion(tx.db, workerId);
    if (tiesLeft(ties).length > 0) throw refused({ code: 'deletion_blocked', ...ties });

    await eraseApplications(tx, workerId);
    await giveUpComingSeats(tx, workerId);
    await eraseDisputeWords(tx, workerId);
    await forgetPayoutAccounts(tx, workerId);
    await eraseIdentity(tx, workerId);
    await erasePoints(tx, workerId);
    await dropFeed(tx, workerId);
    await eraseSavedSearches(tx, workerId);
    await eraseFeedback(tx, workerId);
    await eraseDeclarations(tx, workerId);
    await keepLedgerSex(tx, workerId);
    await eraseProfile(tx, workerId);
    await eraseAccount(tx, workerId);
    await eraseRecipient(tx, workerId, email);
    await tx.enqueue(scrubJob, workerId);
    return workerId;
  });
}
