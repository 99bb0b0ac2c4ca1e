import type { Feature } from '../../platform/feature.ts';
import { invariants } from './invariants.ts';
import { routes } from './routes.ts';

export { adjustPoints } from './adjust.ts';

export const points: Feature = { name: 'points', routes, invariants };
