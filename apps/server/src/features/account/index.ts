import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export { saveProfile } from './save-profile.ts';

export const account: Feature = { name: 'account', routes };
