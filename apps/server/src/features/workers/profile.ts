import {
  GENDERS,
  ID_STATUSES,
  type IdStatus,
  type Profile,
  STUDENT_TYPES,
  WORK_STATUSES,
} from '@single-shift/rules';
import { z } from 'zod';
import { attach } from '../../platform/db/attach.ts';
import { isAnyOf } from '../../platform/db/expressions.ts';
import type { Page } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';
import type { Tx } from '../../platform/write.ts';
import { readAccount } from '../auth/index.ts';
import { indexWorker } from './directory.ts';

export const profileSchema = z.object({
  id: z.string(),
  familyName: z.string(),
  givenName: z.string(),
  kana: z.string(),
  birthDate: z.string(),
  phone: z.string(),
  gender: z.enum(GENDERS).nullable(),
  studentType: z.enum(STUDENT_TYPES),
  experienceTags: z.array(z.string()),
  workStatus: z.enum(WORK_STATUSES),
  idStatus: z.enum(ID_STATUSES),
  minorDocumentsChecked: z.boolean(),
  cardExpiresOn: z.string().nullable(),
  recheckNeeded: z.boolean().describe('Checked details have changed since.'),
  suspendedUntil: z.string().nullable().describe('The last day on which they cannot apply.'),
  suspensionReason: z.string().nullable(),
  deleted: z.boolean().describe('The account is gone, and the rest is blank.'),
});
export type Worker = z.output<typeof profileSchema>;

export const findProfile = (db: Db, workerId: string): Promise<Worker | undefined> =>
  db.selectFrom('workers').selectAll().where('id', '=', workerId).executeTakeFirst();

/** The account must be locked. Leaves the worker locked too. */
export async function storeProfile(tx: Tx, workerId: string, profile: Profile): Promise<void> {
  const { email } = await readAccount(tx.db, workerId);
  await tx.db
    .insertInto('workers')
    .values({ id: workerId, ...profile })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(profile))
    .execute();
  await indexWorker(tx, { id: workerId, email, ...profile });
}

export async function setIdStatus({ db }: Tx, workerId: string, idStatus: IdStatus): Promise<void> {
  await db.updateTable('workers').set({ idStatus }).where('id', '=', workerId).execute();
}

export const withWorkers = async <Row extends { workerId: string }>(db: Db, page: Page<Row>) => ({
  ...page,
  items: await attach(
    page.items,
    'worker',
    (row) => row.workerId,
    (ids) => db.selectFrom('workers').selectAll().where(isAnyOf('id', ids)).execute(),
  ),
});
