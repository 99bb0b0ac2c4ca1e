import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { downloadBankFile } from '../../../src/features/month-end/bank-file/download.ts';
import { settleBankFile, voidBankFile } from '../../../src/features/month-end/bank-file/settle.ts';
import {
  prepareTransfer,
  reopenMonth,
  startClose,
} from '../../../src/features/month-end/close/control.ts';
import { readZengin } from '../../support/month-end.ts';
import { DAY, dateAt, midnightOf, monthOf } from '../model/books.ts';
import * as model from '../model/month-end.ts';
import { netYen } from '../model/payouts.ts';
import { outcomeOf } from '../outside.ts';
import { step } from './step.ts';

function aMonth({ dice, books }) {
  const thisMonth = monthOf(dateAt(books.now));
  return dice.chance(0.1) ? thisMonth : monthOf(dateAt(midnightOf(`${thisMonth}-01`) - DAY));
}

const isReady = ({ status }) => status === 'ready';
const aReadyFile = ({ dice, books }) => dice.pick(books.bankFiles.filter(isReady));

/** One file settles at a time, since the product may take two in either order. */
const aFile = ({ choose, books: { bankFiles } }) =>
  bankFiles.some(({ status }) => status === 'settling') ? undefined : choose(bankFiles, isReady);

export const monthEndSteps = [
  step('close month', 6, aMonth, ({ asStaff, db, books }, month) =>
    asStaff(
      async (staff) => {
        await startClose(staff, `${month}-01`);
        const building = db.selectFrom('bankFiles').where('status', '=', 'building');
        return building.select(['id', 'transferOn']).executeTakeFirstOrThrow();
      },
      (file) => model.startClose(books, month, file),
    ),
  ),

  step('reopen month', 2, aMonth, ({ asStaff, books }, month) =>
    asStaff(
      (staff) => reopenMonth(staff, `${month}-01`),
      () => model.reopenMonth(books, month),
    ),
  ),

  step('prepare transfer', 2, aMonth, ({ asStaff, dice, books }, month) => {
    const worker = dice.pick(books.workers);
    return asStaff(
      (staff) => prepareTransfer(staff, `${month}-01`, worker.id),
      (id) => model.prepareTransfer(books, worker, month, id),
    );
  }),

  step('read bank file', 5, aReadyFile, async ({ as, staff, books }, file) => {
    const { bytes } = await downloadBankFile(as(staff), file.id);
    const { transfers } = readZengin(await buffer(bytes));
    assert.deepEqual(
      transfers.map(({ number, yen }) => `${number} ¥${yen}`).sort(),
      model
        .transfersIn(books, file)
        .map((payout) => `${payout.account.number} ¥${netYen(payout)}`)
        .sort(),
    );
    return 'ok';
  }),

  step('void bank file', 1, aFile, ({ asStaff, books }, file) =>
    asStaff(
      (staff) => voidBankFile(staff, file.id),
      () => model.voidFile(books, file),
    ),
  ),

  step('mark bank file', 6, aFile, ({ asStaff, dice, books }, file) => {
    const status = dice.chance(0.85) ? 'paid' : 'failed';
    return asStaff(
      (staff) => settleBankFile(staff, file.id, outcomeOf(status)),
      () => model.markFile(books, file, status),
    );
  }),
];
