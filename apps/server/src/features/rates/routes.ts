import { fields, minimumWageForm, taxTableForm } from '@single-shift/rules';
import { z } from 'zod';
import { done, emptyReply, route } from '../../platform/http/route.ts';
import { removeMinimumWage, removeTaxTable, saveMinimumWage, saveTaxTable } from './change.ts';
import { ratesSchema, readRates } from './view.ts';

const change = { access: 'admin', reply: emptyReply } as const;

export const routes = [
  route({
    method: 'GET',
    url: '/staff/rates',
    summary: 'Every minimum wage and daily tax table, the latest first',
    access: 'staff',
    reply: ratesSchema,
    handle: readRates,
  }),
  route({
    ...change,
    method: 'PUT',
    url: '/staff/rates/minimum-wages',
    summary: 'Save a minimum wage, flagging the postings and topping up the pay that it overtakes',
    body: minimumWageForm,
    handle: (context, { body }) => saveMinimumWage(context, body).then(done),
  }),
  route({
    ...change,
    method: 'DELETE',
    url: '/staff/rates/minimum-wages/:prefecture/:effectiveFrom',
    summary: 'Remove a minimum wage that was entered by mistake',
    params: minimumWageForm.omit({ hourlyYen: true }),
    handle: (context, { params }) => removeMinimumWage(context, params).then(done),
  }),
  route({
    ...change,
    method: 'PUT',
    url: '/staff/rates/tax-tables',
    summary: 'Save a daily tax table (column 丙)',
    body: taxTableForm,
    handle: (context, { body }) => saveTaxTable(context, body).then(done),
  }),
  route({
    ...change,
    method: 'DELETE',
    url: '/staff/rates/tax-tables/:effectiveFrom',
    summary: 'Remove a tax table that is not yet in force',
    params: z.object({ effectiveFrom: fields.day }),
    handle: (context, { params }) => removeTaxTable(context, params.effectiveFrom).then(done),
  }),
];
