import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export const attention: Feature = { name: 'attention', routes };
