import { fields, PAYOUT_HOLDS, PAYOUT_KINDS, PAYOUT_STATUSES } from '@single-shift/rules';
import { type InferResult, sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import {
  byInstant,
  newestFirst,
  type Page,
  pageQuery,
  type PageRequest,
  readPage,
} from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { notFound } from '../../../platform/problem.ts';
import { bankAccountSchema, readBankAccounts } from '../../identity/index.ts';
import { holds, waitingPayouts } from './holds.ts';
import { amountsSchema } from './quote.ts';

const taxLineSchema = z.object({
  employerId: z.string(),
  employerName: z.string(),
  workDate: z.string(),
  taxableYen: z.int(),
  taxYen: z.int().nullable().describe('Null until payroll enters it.'),
});

export const payoutSchema = amountsSchema
  .extend({
    id: z.string(),
    userId: z.string(),
    workerName: z.string(),
    kind: z.enum(PAYOUT_KINDS),
    status: z.enum(PAYOUT_STATUSES),
    provider: z.string().nullable().describe('Null when staff move the money.'),
    holds: z.array(z.enum(PAYOUT_HOLDS)),
    applicationIds: z.array(z.string()),
    taxLines: z.array(taxLineSchema),
    account: bankAccountSchema.nullable(),
    failureReason: z.string().nullable(),
    requestedAt: z.date(),
    expectedOn: z.string(),
    settledAt: z.date().nullable(),
  })
  .meta({ id: 'Payout' });

export const staffPayoutQuery = pageQuery.extend({
  settled: fields.flag
    .optional()
    .describe('True: those settled, latest first. False: those that wait, oldest first.'),
  workerId: fields.id.optional(),
  bankFileId: fields.id.optional(),
});

const applicationIds = sql<string[]>`array(
  select distinct application_id::text from payout_items join earning_entries on earning_entries.id = entry_id
  where payout_id = payouts.id)`;

const taxLines = sql<z.output<typeof taxLineSchema>[]>`(
  select json_agg(json_build_object('employerId', employer_id, 'employerName', name,
    'workDate', work_date, 'taxableYen', taxable_yen, 'taxYen', payout_taxes.tax_yen) order by work_date, name)
  from payout_taxes join employers on employers.id = employer_id where payout_id = payouts.id)`;

const selectPayouts = (db: Db) =>
  db
    .selectFrom('payouts')
    .selectAll()
    .select([
      'workerId as userId',
      holds.as('holds'),
      applicationIds.as('applicationIds'),
      taxLines.as('taxLines'),
    ]);

type PayoutsQuery = ReturnType<typeof selectPayouts>;
type Row = InferResult<PayoutsQuery>[number];

async function withAccounts(db: Db, rows: Row[]) {
  const accounts = await readBankAccounts(
    db,
    rows.flatMap((row) => row.bankAccountId ?? []),
  );
  return rows.map((row) => ({
    ...row,
    account: accounts.find(({ id }) => id === row.bankAccountId) ?? null,
  }));
}

const presentPage = async (db: Db, page: Page<Row>) => ({
  ...page,
  items: await withAccounts(db, page.items),
});

export async function readPayout(db: Db, id: string) {
  const [payout] = await withAccounts(db, await selectPayouts(db).where('id', '=', id).execute());
  if (!payout) throw notFound();
  return payout;
}

export async function listOwnPayouts({ db, actor }: Context<WorkerActor>, request: PageRequest) {
  const own = selectPayouts(db).where('workerId', '=', actor.id);
  return presentPage(db, await readPage(own, newestFirst('id'), request));
}

function readStaffPage(
  payouts: PayoutsQuery,
  settled: boolean | undefined,
  request: PageRequest,
): Promise<Page<Row>> {
  if (settled === undefined) return readPage(payouts, newestFirst('id'), request);
  if (!settled)
    return readPage(payouts.where(waitingPayouts), byInstant('payouts', 'requestedAt'), request);
  const done = payouts.where('settledAt', 'is not', null).$narrowType<{ settledAt: Date }>();
  return readPage(done, byInstant('payouts', 'settledAt', 'desc'), request);
}

export async function listStaffPayouts(
  db: Db,
  { settled, workerId, bankFileId, ...request }: z.output<typeof staffPayoutQuery>,
) {
  let payouts = selectPayouts(db);
  if (workerId) payouts = payouts.where('workerId', '=', workerId);
  if (bankFileId) payouts = payouts.where('bankFileId', '=', bankFileId);
  return presentPage(db, await readStaffPage(payouts, settled, request));
}
