import { agencyForm } from '@single-shift/rules';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { route } from '../../platform/http/route.ts';
import { readAgency, saveAgency } from './settings.ts';

const agencySchema = z
  .object({
    name: z.string(),
    phone: z.string().nullable(),
    contactInstructions: z.string(),
    terms: z.string(),
    privacyNotice: z.string(),
    applicationExpiryHours: z.int(),
    paydayOfMonth: z.int(),
    payoutCutoff: z.string(),
    compensationPercent: z.int(),
    autoApprove: z.boolean(),
    pointsEnabled: z.boolean(),
    resetByMail: z.boolean().describe('False when a reset code must be asked for by phone.'),
    mapTiles: z.object({ url: z.string(), credit: z.string() }),
  })
  .meta({ id: 'Agency' });

const describeAgency = async ({ db, config, providers }: Context) => ({
  ...(await readAgency(db)),
  resetByMail: providers.mailer.reachesAddressee,
  mapTiles: config.mapTiles,
});

export const routes = [
  route({
    method: 'GET',
    url: '/agency',
    summary: 'The agency, its terms and how to reach it',
    access: 'public',
    reply: agencySchema,
    handle: describeAgency,
  }),
  route({
    method: 'PUT',
    url: '/staff/agency',
    summary: "Change the agency's settings",
    access: 'admin',
    body: agencyForm,
    reply: agencySchema,
    async handle(context, { body }) {
      await saveAgency(context, body);
      return describeAgency(context);
    },
  }),
];
