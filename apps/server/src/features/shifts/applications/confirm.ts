import type { Context } from '../../../platform/context.ts';
import { refused } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from './lock.ts';
import { checkMove, moveApplication } from './move.ts';
import { issueTerms } from './terms.ts';

/** The contract forms here. The slot and the worker's time have been held since they applied. */
export const confirm = (context: Context, applicationId: string) =>
  write(context, 'application.confirm', async (tx) => {
    const application = await lockApplication(tx, applicationId);
    checkMove(application, 'confirmed');
    if (application.expiresAt <= tx.now) throw refused({ code: 'application_expired' });

    await issueTerms(tx, applicationId, application.posting);
    return moveApplication(tx, application, 'confirmed');
  });
