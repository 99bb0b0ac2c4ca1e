import { dateAt, monthOf, refuseIf } from './books.ts';
import { dispatch, draftPayout, isHeld, isWorthPaying, open, settle } from './payouts.ts';
import { unpaid } from './wages.ts';

export const transfersIn = (books, file) =>
  books.payouts.filter((payout) => payout.file === file && payout.status === 'processing');

export const awaitsApproval = (books, month) =>
  books.applications.filter(
    ({ status, terms }) => status === 'confirmed' && monthOf(dateAt(terms.start)) === month,
  );

const draftPayday = (books, worker, month) =>
  draftPayout(
    books,
    worker,
    'payday',
    unpaid(worker, ({ date }) => monthOf(date) <= month),
  );

export function startClose(books, month, file) {
  refuseIf({
    close_blocked: monthOf(dateAt(books.now)) <= month || awaitsApproval(books, month).length > 0,
    close_running: books.months.values().some((status) => status === 'running'),
  });
  books.months.set(month, 'running');
  books.bankFiles.push({ ...file, month, status: 'building' });
}

/** The product makes the ids, so `newIdFor` gives that of a worker's new payout. */
export function runClose(books, newIdFor) {
  const file = books.bankFiles.find(({ status }) => status === 'building');
  if (!file) return;
  for (const worker of books.workers) {
    const draft = draftPayday(books, worker, file.month);
    if (!isWorthPaying(draft)) continue;
    if (worker.account && !isHeld(draft)) open(books, { ...draft, id: newIdFor(worker) });
    else books.count('a close leaves a worker over');
  }
  for (const payout of books.payouts.toReversed()) {
    if (payout.kind !== 'payday' || payout.status !== 'requested' || isHeld(payout)) continue;
    dispatch(books, payout);
    payout.file = file;
  }
  books.months.set(file.month, 'closed');
  file.status = 'ready';
  if (transfersIn(books, file).length === 0) books.bankFiles.pop();
}

export function prepareTransfer(books, worker, month, id) {
  const draft = draftPayday(books, worker, month);
  refuseIf({ nothing_to_pay: !isWorthPaying(draft), bank_account_required: !worker.account });
  open(books, { ...draft, id });
}

export function reopenMonth({ months }, month) {
  refuseIf({ not_found: !months.has(month), close_running: months.get(month) === 'running' });
  months.set(month, 'reopened');
}

export function voidFile(books, file) {
  refuseIf({
    file_not_ready: file.status !== 'ready',
    file_partly_paid: books.payouts.some((each) => each.file === file && each.status === 'paid'),
  });
  for (const payout of transfersIn(books, file)) {
    Object.assign(payout, { status: 'requested', file: null });
  }
  file.status = 'void';
}

export function markFile(books, file, outcome) {
  refuseIf({
    file_not_ready: file.status !== 'ready',
    before_transfer_day: outcome === 'paid' && dateAt(books.now) < file.transferOn,
  });
  Object.assign(file, { status: 'settling', outcome });
}

export function settleFile(books) {
  const file = books.bankFiles.find(({ status }) => status === 'settling');
  if (!file) return;
  for (const payout of transfersIn(books, file)) settle(payout, file.outcome);
  file.status = 'settled';
  books.count(`a bank file is ${file.outcome}`);
}
