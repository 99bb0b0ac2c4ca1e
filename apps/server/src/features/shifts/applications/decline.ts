import type { Context } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from './lock.ts';
import { moveApplication } from './move.ts';

export const decline = (context: Context, applicationId: string, reason: string | null) =>
  write(context, 'application.decline', async (tx) =>
    moveApplication(tx, await lockApplication(tx, applicationId), 'declined', {
      cause: 'agency',
      reason,
    }),
  );
