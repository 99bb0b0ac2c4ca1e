import { ACCOUNT_TYPES, LINE_ENDS, originatorForm, reasonForm } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../../platform/context.ts';
import {
  done,
  emptyReply,
  fileBytes,
  idParams,
  route,
  saveAs,
} from '../../../platform/http/route.ts';
import { downloadBankFile } from './download.ts';
import { readOriginator, saveOriginator } from './originator.ts';
import { settleBankFile, voidBankFile } from './settle.ts';

const originatorReply = z.object({
  originator: z
    .object({
      clientCode: z.string(),
      clientName: z.string(),
      bankCode: z.string(),
      branchCode: z.string(),
      type: z.enum(ACCOUNT_TYPES),
      number: z.string(),
      lineEnd: z.enum(LINE_ENDS),
    })
    .nullable(),
});

const describeOriginator = async ({ db }: Context) => ({
  originator: (await readOriginator(db)) ?? null,
});

const ofFile = { method: 'POST', access: 'payroll', params: idParams, reply: emptyReply } as const;

export const bankFileRoutes = [
  route({
    method: 'GET',
    url: '/staff/originator',
    summary: 'The account that payday is paid from',
    access: 'payroll',
    reply: originatorReply,
    handle: describeOriginator,
  }),
  route({
    method: 'PUT',
    url: '/staff/originator',
    summary: "Save that account, and the line end that its bank's files need",
    access: 'payroll',
    body: originatorForm,
    reply: originatorReply,
    handle: (context, { body }) =>
      saveOriginator(context, body).then(() => describeOriginator(context)),
  }),
  route({
    ...ofFile,
    method: 'GET',
    url: '/staff/bank-files/:id/file',
    summary:
      'The Zengin file of the transfers that are still unsettled. Every download is audited.',
    reply: fileBytes,
    replyType: 'text/plain; charset=Shift_JIS',
    async handle(context, { params, http }) {
      const { name, bytes } = await downloadBankFile(context, params.id);
      saveAs(http, name);
      return bytes;
    },
  }),
  route({
    ...ofFile,
    url: '/staff/bank-files/:id/void',
    summary: 'Void a file that the bank never took, so that its transfers can go in another',
    handle: (context, { params }) => voidBankFile(context, params.id).then(done),
  }),
  route({
    ...ofFile,
    url: '/staff/bank-files/:id/paid',
    summary: "Mark a file's unsettled transfers paid, from its transfer day on",
    handle: (context, { params }) =>
      settleBankFile(context, params.id, { status: 'paid' }).then(done),
  }),
  route({
    ...ofFile,
    url: '/staff/bank-files/:id/failed',
    summary: "Mark a file's unsettled transfers failed, freeing their earnings",
    body: reasonForm,
    handle: (context, { params, body }) =>
      settleBankFile(context, params.id, { status: 'failed', ...body }).then(done),
  }),
];
