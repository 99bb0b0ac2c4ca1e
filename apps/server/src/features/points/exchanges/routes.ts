import { exchangeForm, giftCodeForm, reasonForm } from '@single-shift/rules';
import { pageQuery, pageSchema } from '../../../platform/db/page.ts';
import { idParams, route } from '../../../platform/http/route.ts';
import { requestExchange } from './request.ts';
import { failExchange, fulfilExchange } from './settle.ts';
import {
  exchangeQuery,
  exchangeSchema,
  listOwnExchanges,
  listStaffExchanges,
  readOwnExchange,
  readStaffExchange,
  staffExchangeSchema,
} from './view.ts';

const settlement = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: staffExchangeSchema,
} as const;

export const exchangeRoutes = [
  route({
    method: 'POST',
    url: '/exchanges',
    summary: 'Exchange points for a gift card',
    access: 'worker',
    needsKey: true,
    body: exchangeForm,
    reply: exchangeSchema,
    status: 201,
    handle: async (context, { body }) =>
      readOwnExchange(context, await requestExchange(context, body.points)),
  }),
  route({
    method: 'GET',
    url: '/exchanges',
    summary: "The worker's exchanges with their gift codes, newest first",
    access: 'worker',
    query: pageQuery,
    reply: pageSchema(exchangeSchema),
    handle: (context, { query }) => listOwnExchanges(context, query),
  }),
  route({
    method: 'GET',
    url: '/staff/exchanges',
    summary: 'Exchanges, without their codes',
    access: 'staff',
    query: exchangeQuery,
    reply: pageSchema(staffExchangeSchema),
    handle: ({ db }, { query }) => listStaffExchanges(db, query),
  }),
  route({
    ...settlement,
    url: '/staff/exchanges/:id/fulfil',
    summary: 'Give the worker a gift code that nobody has had before',
    body: giftCodeForm,
    handle: async (context, { params, body }) =>
      readStaffExchange(context.db, await fulfilExchange(context, params.id, body.code)),
  }),
  route({
    ...settlement,
    url: '/staff/exchanges/:id/fail',
    summary: 'Fail an exchange, refunding its points',
    body: reasonForm,
    handle: async (context, { params, body }) =>
      readStaffExchange(context.db, await failExchange(context, params.id, body.reason)),
  }),
];
