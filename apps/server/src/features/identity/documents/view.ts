import { DOC_TYPES, ID_STATUSES, PHOTO_SIDES } from '@single-shift/rules';
import { z } from 'zod';
import { byInstant, type PageRequest, readPage } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { profileSchema, withWorkers } from '../../workers/index.ts';
import { uploadedSides } from './photos.ts';

export const identitySchema = z
  .object({
    status: z.enum(ID_STATUSES),
    docType: z.enum(DOC_TYPES).nullable(),
    uploaded: z.array(z.enum(PHOTO_SIDES)).describe('The photos that the server holds.'),
    reason: z.string().nullable().describe('Why the last submission was rejected.'),
  })
  .meta({ id: 'Identity' });

export const submissionSchema = z
  .object({ docType: z.enum(DOC_TYPES), submittedAt: z.date(), worker: profileSchema })
  .meta({ id: 'IdSubmission' });

export async function readIdentity(db: Db, workerId: string) {
  const [row, uploaded] = await Promise.all([
    db
      .selectFrom('workers')
      .leftJoin('idDocuments', 'workerId', 'id')
      .select(['idStatus as status', 'docType', 'rejectionReason as reason'])
      .where('id', '=', workerId)
      .executeTakeFirst(),
    uploadedSides(db, workerId),
  ]);
  return { status: 'none' as const, docType: null, reason: null, ...row, uploaded };
}

export async function listSubmissions(db: Db, request: PageRequest) {
  const waiting = db
    .selectFrom('idDocuments')
    .select(['workerId', 'workerId as id', 'docType', 'submittedAt'])
    .where('submittedAt', 'is not', null)
    .$narrowType<{ submittedAt: Date }>();
  const page = await readPage(
    db.selectFrom(waiting.as('waiting')).selectAll(),
    byInstant('waiting', 'submittedAt'),
    request,
  );
  return withWorkers(db, page);
}
