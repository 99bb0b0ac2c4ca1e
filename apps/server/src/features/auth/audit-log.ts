import { fields } from '@single-shift/rules';
import { z } from 'zod';
import { newestFirst, pageQuery, readPage } from '../../platform/db/page.ts';
import type { Db } from '../../platform/db/tables.ts';

export const auditQuery = pageQuery.extend({ subjectId: fields.id.optional() });

export const auditEntrySchema = z
  .object({
    id: z.string(),
    createdAt: z.date(),
    staffId: z.string().nullable().describe('Null for the operator at the command line.'),
    staffName: z.string().nullable(),
    action: z.string().meta({ examples: ['application.confirm'] }),
    subjectId: z.string().describe('What the action changed.'),
  })
  .meta({ id: 'AuditEntry' });

export function readAuditLog(db: Db, { subjectId, ...request }: z.output<typeof auditQuery>) {
  let entries = db
    .selectFrom('auditEntries')
    .leftJoin('staff', 'staff.id', 'auditEntries.staffId')
    .selectAll('auditEntries')
    .select('staff.name as staffName');
  if (subjectId) entries = entries.where('subjectId', '=', subjectId);
  return readPage(entries, newestFirst('auditEntries.id'), request);
}
