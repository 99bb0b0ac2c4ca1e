import { requestPayout, settleByHand } from '../../../src/features/pay/index.ts';
import { prepareCashPayment } from '../../../src/features/pay/payouts/cash.ts';
import {
  approvePayoutAccount,
  enterTax,
  resolveDispute,
} from '../../../src/features/pay/payouts/clear-holds.ts';
import * as model from '../model/payouts.ts';
import { outcomeOf } from '../outside.ts';
import { aMember, step } from './step.ts';

const aPayout =
  (suits) =>
  ({ choose, books }) =>
    choose(books.payouts, suits);
const aDisputedPayout = aPayout(({ isDisputed }) => isDisputed);
const aPayoutToAStranger = aPayout((each) => model.isHeld(each) && each.account?.needsApproval);
const aPayoutWithoutTax = aPayout((each) => model.isHeld(each) && model.lacksTax(each));
const anyWorker = ({ dice, books }) => dice.pick(books.workers);

const aTransfer =
  (...statuses) =>
  ({ dice, outside }) =>
    dice.pick(
      [...outside.transfers.values()].filter(({ status }) => statuses.includes(status)).slice(-5),
    );

function answer({ dice, outside }, transfer) {
  transfer.status = dice.chance(0.7) ? 'paid' : 'failed';
  outside.answers.push({ payoutId: transfer.payoutId, status: transfer.status });
  return transfer.status;
}

export const payoutSteps = [
  step('request payout', 50, aMember, ({ asWorker, books }, worker) =>
    asWorker(
      worker,
      (self) => requestPayout(self),
      (id) => model.request(books, worker, id),
    ),
  ),

  step('prepare cash', 2, anyWorker, ({ asStaff, books }, worker) =>
    asStaff(
      (staff) => prepareCashPayment(staff, worker.id),
      (id) => model.prepareCash(books, worker, id),
    ),
  ),

  step(
    'settle by hand',
    12,
    aPayout(model.isUnsettled),
    ({ asStaff, dice, books, outside }, payout) => {
      const status = dice.pick(['paid', 'failed']);
      const moneyMoved = outside.transfers.get(payout.id)?.status === 'paid';
      return asStaff(
        (staff) => settleByHand(staff, payout.id, outcomeOf(status)),
        () => model.settleByHand(books, payout, status, moneyMoved),
      );
    },
  ),

  step('resolve dispute', 10, aDisputedPayout, ({ asStaff, dice }, payout) => {
    const moneyMoved = dice.chance(0.5);
    return asStaff(
      (staff) => resolveDispute(staff, payout.id, { moneyMoved, reason: '銀行に確認' }),
      () => model.resolveDispute(payout, moneyMoved ? 'paid' : 'failed'),
    );
  }),

  step('approve account', 6, aPayoutToAStranger, ({ asStaff }, payout) =>
    asStaff(
      (staff) => approvePayoutAccount(staff, payout.id),
      () => model.approveAccount(payout),
    ),
  ),

  step('enter tax', 40, aPayoutWithoutTax, ({ asStaff }, payout) => {
    const line = payout.lines.find((each) => each.taxYen === null) ?? payout.lines[0];
    const { employerId, workDate } = line;
    const taxYen = Math.max(0, Math.floor(line.taxableYen / 30));
    return asStaff(
      (staff) => enterTax(staff, payout.id, { employerId, workDate, taxYen }),
      () => model.enterTax(payout, line, taxYen),
    );
  }),

  step('bank answers', 60, aTransfer(undefined), answer),
  step('bank answers again', 6, aTransfer('paid', 'failed'), answer),
];
