import { bankAccountForm, bankCode, fields } from '@single-shift/rules';
import { z } from 'zod';
import { asOnePage, pageSchema } from '../../../platform/db/page.ts';
import type { Db } from '../../../platform/db/tables.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { findBanks, findBranches } from './directory.ts';
import { saveBankAccount } from './save.ts';
import { bankAccountSchema, currentBankAccount } from './view.ts';

const lookup = {
  method: 'GET',
  access: 'worker',
  query: z.object({
    q: fields.freeText(50).default('').describe('A name, its reading or a code.'),
  }),
  reply: pageSchema(
    z.object({ code: z.string(), name: z.string(), kana: z.string() }).meta({ id: 'BankListing' }),
  ),
} as const;

const accountReply = z.object({ account: bankAccountSchema.nullable() });

const readAccountOf = async (db: Db, workerId: string) => ({
  account: await currentBankAccount(db, workerId),
});

export const bankRoutes = [
  route({
    ...lookup,
    url: '/banks',
    summary: 'The 30 banks that match best',
    handle: async (_context, { query }) => asOnePage(findBanks(query.q)),
  }),
  route({
    ...lookup,
    url: '/banks/:code/branches',
    summary: "A bank's 30 branches that match best",
    params: z.object({ code: bankCode }),
    handle: async (_context, { params, query }) => asOnePage(findBranches(params.code, query.q)),
  }),
  route({
    method: 'GET',
    url: '/me/bank-account',
    summary: "The worker's bank account, with only the end of its number",
    access: 'worker',
    reply: accountReply,
    handle: ({ db, actor }) => readAccountOf(db, actor.id),
  }),
  route({
    method: 'PUT',
    url: '/me/bank-account',
    summary: 'Save the bank account. A payout under way keeps the one that it was made for.',
    access: 'worker',
    body: bankAccountForm,
    reply: accountReply,
    handle: async (context, { body, http }) =>
      readAccountOf(context.db, await saveBankAccount(context, body, http.request.ip)),
  }),
  route({
    method: 'GET',
    url: '/staff/workers/:id/bank-account',
    summary: "A worker's bank account, with only the end of its number",
    access: 'staff',
    params: idParams,
    reply: accountReply,
    handle: ({ db }, { params }) => readAccountOf(db, params.id),
  }),
];
