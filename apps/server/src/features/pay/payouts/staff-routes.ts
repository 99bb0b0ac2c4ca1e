import { disputeResolutionForm, reasonForm, taxEntryForm } from '@single-shift/rules';
import { z } from 'zod';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { bankAccountSchema } from '../../identity/index.ts';
import { listTaxWarnings, taxWarningSchema } from '../tax/warnings.ts';
import { prepareCashPayment } from './cash.ts';
import { approvePayoutAccount, enterTax, resolveDispute } from './clear-holds.ts';
import { settleByHand } from './settle.ts';
import { revealAccount, startTransfer } from './transfer.ts';
import { listStaffPayouts, payoutSchema, readPayout, staffPayoutQuery } from './view.ts';

const payroll = {
  method: 'POST',
  access: 'payroll',
  params: idParams,
  reply: payoutSchema,
} as const;

export const staffPayoutRoutes = [
  route({
    method: 'GET',
    url: '/staff/payouts',
    summary: 'Payouts that wait, or those that are settled',
    access: 'staff',
    query: staffPayoutQuery,
    reply: pageSchema(payoutSchema),
    handle: ({ db }, { query }) => listStaffPayouts(db, query),
  }),
  route({
    method: 'GET',
    url: '/staff/tax-warnings',
    summary: 'Workers who near or have passed two months with one employer',
    access: 'staff',
    query: pageQuery,
    reply: pageSchema(taxWarningSchema),
    handle: (context, { query }) => listTaxWarnings(context, query),
  }),
  route({
    ...payroll,
    url: '/staff/payouts/:id/start',
    summary: 'Take a payout in hand, to send it from the bank',
    handle: async (context, { params }) =>
      readPayout(context.db, await startTransfer(context, params.id)),
  }),
  route({
    ...payroll,
    method: 'GET',
    url: '/staff/payouts/:id/account',
    summary: "A started transfer's account, with its whole number. Every view is audited.",
    reply: bankAccountSchema.extend({ number: z.string() }),
    handle: (context, { params }) => revealAccount(context, params.id),
  }),
  route({
    ...payroll,
    url: '/staff/payouts/:id/paid',
    summary: 'Record that the money has moved',
    handle: async (context, { params }) =>
      readPayout(context.db, await settleByHand(context, params.id, { status: 'paid' })),
  }),
  route({
    ...payroll,
    url: '/staff/payouts/:id/failed',
    summary: 'Record that it did not, freeing the earnings',
    body: reasonForm,
    handle: async (context, { params, body }) =>
      readPayout(context.db, await settleByHand(context, params.id, { status: 'failed', ...body })),
  }),
  route({
    ...payroll,
    url: '/staff/payouts/:id/approve-account',
    summary: "Approve the payout's bank account, after checking it with the worker",
    handle: async (context, { params }) =>
      readPayout(context.db, await approvePayoutAccount(context, params.id)),
  }),
  route({
    ...payroll,
    url: '/staff/payouts/:id/tax',
    summary: 'Enter the tax for a day that the daily table does not cover',
    body: taxEntryForm,
    handle: async (context, { params, body }) =>
      readPayout(context.db, await enterTax(context, params.id, body)),
  }),
  route({
    ...payroll,
    url: '/staff/payouts/:id/resolve',
    summary: 'Settle a payout whose provider contradicted itself',
    body: disputeResolutionForm,
    handle: async (context, { params, body }) =>
      readPayout(context.db, await resolveDispute(context, params.id, body)),
  }),
  route({
    ...payroll,
    url: '/staff/workers/:id/cash-payments',
    summary: 'Set aside all that a worker is owed, to pay it in cash',
    needsKey: true,
    status: 201,
    handle: async (context, { params }) =>
      readPayout(context.db, await prepareCashPayment(context, params.id)),
  }),
];
