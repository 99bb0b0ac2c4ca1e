import { dateAt, refuseIf, sum } from './books.ts';
import { taxLines } from './tax.ts';
import { unpaid } from './wages.ts';

export const netYen = ({ entries, lines, feeYen }) =>
  sum(entries, 'yen') - sum(lines, 'taxYen') - feeYen;
export const isWorthPaying = (draft) => sum(draft.entries, 'yen') > 0 && netYen(draft) > 0;
export const isUnsettled = ({ status }) => status === 'requested' || status === 'processing';
export const lacksTax = ({ lines }) => lines.some(({ taxYen }) => taxYen === null);

const hasDispute = (worker) => worker.payouts.some(({ isDisputed }) => isDisputed);
export const isHeld = (payout) =>
  payout.status === 'requested' &&
  (payout.account?.needsApproval || lacksTax(payout) || hasDispute(payout.worker));

const hasRequestedOn = (worker, date) =>
  worker.payouts.some(
    (payout) =>
      payout.kind === 'same_day' &&
      payout.status !== 'failed' &&
      dateAt(payout.requestedAt) === date,
  );

export const draftPayout = (books, worker, kind, entries) => ({
  worker,
  kind,
  entries,
  lines: taxLines(books, worker, entries),
  feeYen: kind === 'same_day' ? books.feeYen : 0,
  account: kind === 'cash' ? null : worker.account,
  status: 'requested',
  requestedAt: books.now,
  isDisputed: false,
});

export function open(books, payout) {
  for (const entry of payout.entries) entry.payout = payout;
  for (const holder of [books, payout.worker]) holder.payouts.push(payout);
  if (payout.entries.some((entry) => entry.isConsented)) books.count('an overpayment is recovered');
  if (payout.lines.some(({ taxYen }) => taxYen < 0)) books.count('tax is refunded');
}

export function request(books, worker, id) {
  const entries = unpaid(worker, ({ application }) => application.posting.dailyPayOk);
  const draft = draftPayout(books, worker, 'same_day', entries);
  refuseIf({
    identity_required: !worker.isVerified,
    bank_account_required: !worker.account,
    payout_held: hasDispute(worker),
    already_requested_today: hasRequestedOn(worker, dateAt(books.now)),
    nothing_to_pay: !isWorthPaying(draft),
  });
  open(books, { ...draft, id });
}

export function prepareCash(books, worker, id) {
  const draft = draftPayout(books, worker, 'cash', unpaid(worker));
  refuseIf({ payout_held: hasDispute(worker), nothing_to_pay: !isWorthPaying(draft) });
  open(books, { ...draft, id });
}

export function settle(payout, status) {
  Object.assign(payout, { status, isDisputed: false });
  for (const entry of payout.entries) entry.payout = status === 'paid' ? payout : null;
}

export function settleByHand(books, payout, status, moneyMoved) {
  refuseIf({
    wrong_payout_status: !isUnsettled(payout),
    payout_held: status === 'paid' && isHeld(payout),
  });
  settle(payout, moneyMoved ? 'paid' : status);
  if (payout.status !== status) books.count('staff cannot fail what the bank has paid');
  refuseIf({ wrong_payout_status: payout.status !== status });
}

/** A payout's tax is worked out again as it leaves, unless nothing would be left to send. */
export function dispatch(books, payout) {
  const { worker, entries } = payout;
  const others = worker.payouts.filter((other) => other !== payout);
  const lines = taxLines(books, { ...worker, payouts: others }, entries).map((line, index) =>
    line.taxYen === null ? payout.lines[index] : line,
  );
  if (netYen({ ...payout, lines }) > 0) payout.lines = lines;
  payout.status = 'processing';
}

export function handToBank(books) {
  for (const payout of books.payouts) {
    const isDue = payout.kind === 'same_day' && payout.requestedAt < books.now;
    if (isDue && payout.status === 'requested' && !isHeld(payout)) dispatch(books, payout);
  }
}

export function hearFromBank(books, payoutId, status) {
  const payout = books.payouts.find(({ id }) => id === payoutId);
  if (isUnsettled(payout)) return settle(payout, status);
  books.count(`the bank ${payout.status === status ? 'repeats' : 'contradicts'} an answer`);
  payout.isDisputed ||= payout.status !== status;
}

export function resolveDispute(payout, status) {
  const { worker, entries, requestedAt } = payout;
  const isReplaced =
    entries.some((entry) => entry.payout) || hasRequestedOn(worker, dateAt(requestedAt));
  refuseIf({
    nothing_to_resolve: !payout.isDisputed,
    earnings_in_other_payout: payout.status === 'failed' && status === 'paid' && isReplaced,
  });
  if (status === payout.status) payout.isDisputed = false;
  else settle(payout, status);
}

export function approveAccount({ status, account }) {
  refuseIf({ nothing_to_resolve: status !== 'requested' || !account?.needsApproval });
  account.needsApproval = false;
}

export function enterTax(payout, line, taxYen) {
  refuseIf({
    wrong_payout_status: payout.status !== 'requested',
    nothing_to_resolve: line.taxYen !== null,
    invalid_input: taxYen >= netYen(payout),
  });
  line.taxYen = taxYen;
}
