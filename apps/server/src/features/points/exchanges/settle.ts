import { normaliseCode } from '@single-shift/rules';
import type { Context } from '../../../platform/context.ts';
import { breaks } from '../../../platform/db/errors.ts';
import { notFound, refused } from '../../../platform/problem.ts';
import { type Tx, write } from '../../../platform/write.ts';
import { notify } from '../../notifications/index.ts';
import { lockPoints, postPoints } from '../ledger.ts';

async function lockPending(tx: Tx, id: string) {
  const byId = tx.db.selectFrom('exchanges').selectAll().where('id', '=', id);
  const { workerId } = await byId.executeTakeFirstOrThrow(notFound);
  if (workerId) await lockPoints(tx, workerId);
  const { status, points } = await byId.executeTakeFirstOrThrow();
  if (!workerId || status !== 'pending') throw refused({ code: 'exchange_settled' });
  return { workerId, points };
}

export const fulfilExchange = (context: Context, id: string, code: string) =>
  write(context, 'exchange.fulfil', async (tx) => {
    const { workerId } = await lockPending(tx, id);
    const { vault } = context;
    await vault.bind(tx.db);
    await tx.db
      .updateTable('exchanges')
      .set({
        status: 'fulfilled',
        sealedCode: vault.seal(Buffer.from(code), id),
        // Issuers ignore dashes, spaces and case, so two typings of a code are one code.
        codeFingerprint: vault.fingerprintOf(normaliseCode(code).toUpperCase()),
      })
      .where('id', '=', id)
      .execute()
      .catch((error: unknown) => {
        throw breaks(error, 'a_code_is_given_once')
          ? refused({ code: 'code_already_given' })
          : error;
      });
    await notify(tx, workerId, { type: 'exchange_status', exchangeId: id, status: 'fulfilled' });
    return id;
  });

export const failExchange = (context: Context, id: string, reason: string) =>
  write(context, 'exchange.fail', async (tx) => {
    const { workerId, points } = await lockPending(tx, id);
    await tx.db
      .updateTable('exchanges')
      .set({ status: 'failed', failureReason: reason })
      .where('id', '=', id)
      .execute();
    await postPoints(tx, { workerId, delta: points, source: 'exchange', refId: id, reason });
    await notify(tx, workerId, {
      type: 'exchange_status',
      exchangeId: id,
      status: 'failed',
      reason,
    });
    return id;
  });
