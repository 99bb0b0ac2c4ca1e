import type { Feature } from '../../platform/feature.ts';
import { invariants } from './invariants.ts';
import { routes } from './routes.ts';

export { approve } from './approve.ts';

export const pay: Feature = { name: 'pay', routes, invariants };
