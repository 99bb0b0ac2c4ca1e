import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export { eraseFeedback, ownFeedbackSchema, readOwnFeedback } from './own.ts';

export const feedback: Feature = { name: 'feedback', routes };
