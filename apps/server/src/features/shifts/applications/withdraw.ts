import type { Context, WorkerActor } from '../../../platform/context.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from './lock.ts';
import { moveApplication } from './move.ts';

export const withdraw = (context: Context<WorkerActor>, applicationId: string) =>
  write(context, 'application.withdraw', async (tx) =>
    moveApplication(tx, await lockApplication(tx, applicationId), 'withdrawn', { cause: 'worker' }),
  );
