import type { Feature } from '../../platform/feature.ts';
import { sendAlerts } from './alerts/send.ts';
import { forgetSpentWaves, gatherWave } from './alerts/waves.ts';
import { routes } from './routes.ts';

export { eraseSavedSearches, saveSearch } from './saved-searches/save.ts';
export { listSavedSearches, savedSearchSchema } from './saved-searches/view.ts';

export const matching: Feature = {
  name: 'matching',
  routes,
  sweeps: [
    { name: 'gather opened postings', everySeconds: 1, run: gatherWave },
    { name: 'send alerts', everySeconds: 1, run: sendAlerts },
    { name: 'forget spent waves', everySeconds: 600, run: forgetSpentWaves },
  ],
};
