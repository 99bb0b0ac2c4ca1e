import { route } from '../../platform/http/route.ts';
import { attentionSchema, countAttention } from './counts.ts';
import { dashboardSchema, readDashboard } from './dashboard.ts';

export const routes = [
  route({
    method: 'GET',
    url: '/staff/attention',
    summary: 'How much waits for staff',
    access: 'staff',
    reply: attentionSchema,
    handle: countAttention,
  }),
  route({
    method: 'GET',
    url: '/staff/dashboard',
    summary: 'Fill rate, time to fill, no-shows and time to pay, for eight weeks',
    access: 'staff',
    reply: dashboardSchema,
    handle: readDashboard,
  }),
];
