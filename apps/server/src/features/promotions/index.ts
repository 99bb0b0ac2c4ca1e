import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';
import { deliverPromotions } from './send.ts';

export const promotions: Feature = {
  name: 'promotions',
  routes,
  sweeps: [{ name: 'deliver promotions', everySeconds: 1, run: deliverPromotions }],
};
