import { EXCHANGE_STATUSES } from '@single-shift/rules';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, WorkerActor } from '../../../platform/context.ts';
import {
  mapPage,
  newestFirst,
  oldestFirst,
  pageQuery,
  type PageRequest,
  readPage,
} from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import type { Vault } from '../../../platform/vault.ts';

const exchangeFields = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  points: z.int(),
  faceYen: z.int(),
  status: z.enum(EXCHANGE_STATUSES),
  failureReason: z.string().nullable(),
  createdAt: z.date(),
});

export const exchangeSchema = exchangeFields
  .extend({ code: z.string().nullable() })
  .meta({ id: 'Exchange' });

/** A code is as good as money, so once it is entered only its worker sees it. */
export const staffExchangeSchema = exchangeFields
  .extend({ workerName: z.string().nullable() })
  .meta({ id: 'StaffExchange' });

export const exchangeQuery = pageQuery.extend({ status: z.enum(EXCHANGE_STATUSES).optional() });

const selectExchanges = (db: Db) =>
  db.selectFrom('exchanges').selectAll().select('workerId as userId');

const withCode = <Row extends { id: string; sealedCode: Uint8Array | null }>(
  vault: Vault,
  row: Row,
) => ({
  ...row,
  code: row.sealedCode && vault.open(row.sealedCode, row.id).toString(),
});

export const readOwnExchange = async ({ db, vault }: Context<WorkerActor>, id: string) =>
  withCode(vault, await selectExchanges(db).where('id', '=', id).executeTakeFirstOrThrow());

export async function listOwnExchanges(
  { db, vault, actor }: Context<WorkerActor>,
  request: PageRequest,
) {
  const own = selectExchanges(db).where('workerId', '=', actor.id);
  return mapPage(await readPage(own, newestFirst('id'), request), (row) => withCode(vault, row));
}

const selectForStaff = (db: Db) =>
  selectExchanges(db).select(
    sql<
      string | null
    >`(select family_name || ' ' || given_name from workers where id = exchanges.worker_id)`.as(
      'workerName',
    ),
  );

export const readStaffExchange = (db: Db, id: string) =>
  selectForStaff(db).where('id', '=', id).executeTakeFirstOrThrow();

/** Those that wait come oldest first. */
export function listStaffExchanges(db: Db, { status, ...request }: z.output<typeof exchangeQuery>) {
  const exchanges = status ? selectForStaff(db).where('status', '=', status) : selectForStaff(db);
  const order = status === 'pending' ? oldestFirst : newestFirst;
  return readPage(exchanges, order('id'), request);
}
