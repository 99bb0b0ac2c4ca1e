import type { pointAdjustmentForm } from '@single-shift/rules';
import type { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { write } from '../../platform/write.ts';
import { lockPoints, postPoints } from './ledger.ts';

export const adjustPoints = (
  context: Context,
  workerId: string,
  adjustment: z.output<typeof pointAdjustmentForm>,
) =>
  write(context, 'points.adjust', async (tx) => {
    await lockPoints(tx, workerId);
    await postPoints(tx, { workerId, source: 'adjust', refId: null, ...adjustment });
    return workerId;
  });
