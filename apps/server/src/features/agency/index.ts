import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export { readAgency, saveAgency } from './settings.ts';

export const agency: Feature = { name: 'agency', routes };
