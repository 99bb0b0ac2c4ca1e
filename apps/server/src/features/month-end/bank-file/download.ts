import { Readable } from 'node:stream';
import { type Day, type Originator, sumOf } from '@single-shift/rules';
import Encoding from 'encoding-japanese';
import type { Context } from '../../../platform/context.ts';
import { BEFORE_EVERY_ID } from '../../../platform/ids.ts';
import { write } from '../../../platform/write.ts';
import { unsealed } from '../../identity/index.ts';
import { lockReadyFile } from './settle.ts';
import { closingRecords, dataRecord, headerRecord } from './zengin.ts';

const TRANSFERS_PER_READ = 1000;
const LINE_END_TEXT = { crlf: '\r\n', lf: '\n', none: '' };

async function* recordsOf(
  context: Context,
  file: { id: string; transferOn: Day },
  originator: Originator,
) {
  yield [headerRecord(originator, file.transferOn)];
  let [count, totalYen, lastId] = [0, 0, BEFORE_EVERY_ID];
  for (;;) {
    // What has been settled since is left out, so that sending the file again repeats nothing.
    const transfers = await context.db
      .selectFrom('payouts')
      .innerJoin('bankAccounts', 'bankAccounts.id', 'bankAccountId')
      .selectAll('bankAccounts')
      .select(['payouts.id as payoutId', 'netYen'])
      .where((payout) => payout.and({ bankFileId: file.id, status: 'processing' }))
      .where('payouts.id', '>', lastId)
      .orderBy('payouts.id')
      .limit(TRANSFERS_PER_READ)
      .execute();
    const last = transfers.at(-1);
    if (!last) break;
    yield transfers.map((transfer) =>
      dataRecord(unsealed(context.vault, transfer), transfer.netYen),
    );
    count += transfers.length;
    totalYen += sumOf(transfers, (transfer) => transfer.netYen);
    lastId = last.payoutId;
  }
  yield closingRecords(count, totalYen);
}

/** It holds whole account numbers, so every download is audited. */
export async function downloadBankFile(context: Context, id: string) {
  await write(context, 'bank_file.download', async (tx) => (await lockReadyFile(tx, id)).id);
  const file = await context.db
    .selectFrom('bankFiles')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const originator = await context.db
    .selectFrom('originator')
    .selectAll()
    .executeTakeFirstOrThrow();
  const bytes = Readable.from(recordsOf(context, file, originator)).map((records: string[]) => {
    const text = records.map((record) => record + LINE_END_TEXT[originator.lineEnd]).join('');
    return Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
  });
  return { name: `zengin-${file.transferOn}-${id.slice(-4)}.txt`, bytes };
}
