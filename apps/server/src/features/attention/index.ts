import type { Feature } from '../../platform/feature.ts';
import { route } from '../../platform/http/route.ts';
import { attentionSchema, countAttention } from './counts.ts';

export const attention: Feature = {
  name: 'attention',
  routes: [
    route({
      method: 'GET',
      url: '/staff/attention',
      summary: 'How much waits for staff',
      access: 'staff',
      reply: attentionSchema,
      handle: countAttention,
    }),
  ],
};
