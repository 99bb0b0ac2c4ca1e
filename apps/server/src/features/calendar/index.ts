import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export { dropFeed } from './feed.ts';

export const calendar: Feature = { name: 'calendar', routes };
