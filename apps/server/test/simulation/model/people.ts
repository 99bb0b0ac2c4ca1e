import { end } from './bookings.ts';
import { refuseIf, sum } from './books.ts';
import { isUnsettled } from './payouts.ts';
import { leaveLine } from './slots.ts';
import { unpaid } from './wages.ts';

export const CARD_POINTS = 500;

export function join(books, facts) {
  books.workers.push({
    ...facts,
    isVerified: false,
    isDeleted: false,
    account: null,
    points: 0,
    applications: [],
    /** Worked shifts, in the order of their approval. */
    approved: [],
    offers: new Set(),
    payouts: [],
  });
}

export const hasTies = (books, worker) =>
  worker.applications.some(({ status }) => status === 'confirmed') ||
  worker.payouts.some((payout) => isUnsettled(payout) || payout.isDisputed) ||
  books.exchanges.some((each) => each.worker === worker && each.status === 'pending') ||
  sum(unpaid(worker), 'yen') > 0;

export function deleteAccount(books, worker) {
  refuseIf({ deletion_blocked: hasTies(books, worker) });
  for (const posting of books.postings) leaveLine(worker, posting);
  for (const application of worker.applications) {
    if (application.status === 'applied') end(application, 'withdrawn');
  }
  Object.assign(worker, { isDeleted: true, account: null, points: 0 });
}

export function addPoints(worker, points) {
  refuseIf({ not_enough_points: worker.points + points < 0 });
  worker.points += points;
}

export function requestCard(books, worker, id) {
  addPoints(worker, -CARD_POINTS);
  books.exchanges.push({ id, worker, status: 'pending' });
}

export function settleCard(exchange, status) {
  refuseIf({ exchange_settled: exchange.status !== 'pending' });
  exchange.status = status;
  if (status === 'failed') addPoints(exchange.worker, CARD_POINTS);
}
