import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export const rates: Feature = { name: 'rates', routes };
