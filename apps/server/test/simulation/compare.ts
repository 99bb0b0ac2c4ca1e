import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { brokenIn } from '../support/stored-data.ts';
import { sum } from './model/books.ts';
import { netYen } from './model/payouts.ts';
import { filled } from './model/slots.ts';

/** The stored data, as a sentence for each thing that the model knows. */
const STORED = sql`
  select concat_ws(' ', 'application', id, status, awaits_acceptance::text, coalesce(yen, 0)) as fact
  from applications left join (
    select application_id as id, sum(amount_yen) as yen from earning_entries group by 1
  ) earned using (id)
  union all select concat_ws(' ', 'posting', id, filled, 'of', slots) from postings
  union all select concat_ws(' ', 'in line', posting_id, worker_id, (offer_expires_at is not null)::text)
  from waitlist_entries
  union all select concat_ws(' ', 'payout', id, kind, status, disputed::text, amount_yen, net_yen)
  from payouts
  union all select concat_ws(' ', 'worker', id, deleted::text, coalesce(balance, 0))
  from workers left join point_balances on worker_id = id
  union all select concat_ws(' ', 'exchange', id, status) from exchanges`;

const modelled = ({ applications, postings, payouts, workers, exchanges }) => [
  ...applications.map(
    ({ id, status, awaitsAnswer, entries }) =>
      `application ${id} ${status} ${awaitsAnswer} ${sum(entries, 'yen')}`,
  ),
  ...postings.map((posting) => `posting ${posting.id} ${filled(posting)} of ${posting.slots}`),
  ...postings.flatMap(({ id, line }) =>
    line.map(({ worker, offerUntil }) => `in line ${id} ${worker.id} ${offerUntil !== null}`),
  ),
  ...payouts.map((payout) => {
    const { id, kind, status, isDisputed, entries } = payout;
    return `payout ${id} ${kind} ${status} ${isDisputed} ${sum(entries, 'yen')} ${netYen(payout)}`;
  }),
  ...workers.map(({ id, isDeleted, points }) => `worker ${id} ${isDeleted} ${points}`),
  ...exchanges.map(({ id, status }) => `exchange ${id} ${status}`),
];

/** The database must say what the model says, and the bank must have been told the same. */
export async function compare({ db, books, outside }) {
  const stored = new Set((await STORED.execute(db)).rows.map(({ fact }) => fact));
  const expected = new Set(modelled(books));
  const differences = [
    ...[...stored.difference(expected)].map((fact) => `product: ${fact}`),
    ...[...expected.difference(stored)].map((fact) => `model:   ${fact}`),
  ];
  assert(differences.length === 0, `The data differs from the model\n${differences.join('\n')}`);

  for (const payout of books.payouts) {
    const transfer = outside.transfers.get(payout.id);
    if (!transfer?.account) continue;
    assert.equal(
      `${transfer.account.number} ¥${transfer.netYen}`,
      `${payout.account.number} ¥${netYen(payout)}`,
      `The bank was told something else than payout ${payout.id} says`,
    );
  }
}

export async function runCheck({ system }) {
  const broken = await brokenIn({ system });
  assert(broken.length === 0, `\`check\` fails: ${broken.join('; ')}`);
}

/** Once the providers are back and the jobs have run, no outage may have left anything behind. */
export function checkNothingIsLeft({ books, outside }) {
  const unsent = books.payouts.filter(
    ({ id, kind, status }) =>
      kind === 'same_day' && status === 'processing' && !outside.transfers.has(id),
  );
  assert.equal(unsent.length, 0, 'A transfer never reached the bank');
  assert.equal(outside.files.size, 0, 'A photo of a reviewed ID is still stored');
}
