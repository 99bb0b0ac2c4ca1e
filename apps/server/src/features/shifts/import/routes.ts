import { fields, IMPORT_FIELDS, IMPORT_LIMITS, LANGUAGES } from '@single-shift/rules';
import { z } from 'zod';
import { fileBytes, route, saveAs, uploadedBytes } from '../../../platform/http/route.ts';
import { blankFile } from './blank-file.ts';
import { importPostings, previewImport } from './import.ts';
import { reportSchema } from './report.ts';

const mapping = z
  .string()
  .transform((text): unknown => {
    const [, header, field] = /^(.+)=(\w*)$/s.exec(text) ?? [];
    return { header, field: field || null };
  })
  .pipe(z.object({ header: z.string(), field: z.enum(IMPORT_FIELDS).nullable() }));

// Strict, so that a misspelt `dryRun` publishes nothing.
const importQuery = z.strictObject({
  dryRun: fields.flag.default(false).describe('Only say how the file reads.'),
  draft: fields.flag.default(false),
  sheet: z.string().optional().describe('Needed if several sheets hold postings.'),
  map: fields
    .typed((one) => [one], z.array(mapping))
    .default([])
    .describe(
      '`案件名=title` says what a column holds, and `備考=` leaves one out. Repeat it for each.',
    ),
});

export const importRoutes = [
  route({
    method: 'POST',
    url: '/staff/postings/import',
    summary: 'Make postings from a CSV or XLSX file: all of them, or none if a row has an error',
    access: 'coordinator',
    query: importQuery,
    body: uploadedBytes,
    uploadMegabytes: IMPORT_LIMITS.megabytes,
    reply: reportSchema,
    handle: (context, { query, body }) =>
      (query.dryRun ? previewImport : importPostings)(context, body, query),
  }),
  route({
    method: 'GET',
    url: '/staff/postings/import/template.csv',
    summary: 'A file to fill in, with every column that the import reads',
    access: 'coordinator',
    query: z.object({ language: z.enum(LANGUAGES).default('ja') }),
    reply: fileBytes,
    replyType: 'text/csv; charset=utf-8',
    async handle({ now }, { query, http }) {
      saveAs(http, 'postings.csv');
      return blankFile(now, query.language);
    },
  }),
];
