import { SAMPLE_ACCOUNTS, topUpSampleData } from '../demo/index.ts';
import { hasAdmin } from '../features/auth/index.ts';
import type { Edition } from './serve.ts';

/** Only a checkout runs the TypeScript itself. */
const PROGRAM = import.meta.filename.endsWith('.ts') ? 'npm run -s cli --' : 'npx single-shift';

const FIRST_ADMIN = `There is no admin yet. Make one, in another terminal with the same settings:

  ${PROGRAM} staff add --email you@example.com --role admin
`;

export const realEdition: Edition = {
  advice: async ({ services }) => ((await hasAdmin(services.db)) ? '' : FIRST_ADMIN),
};

export const demoEdition: Edition = {
  prepare({ services }) {
    console.error('Topping up the sample data…');
    return topUpSampleData(services);
  },
  advice: async () => SAMPLE_ACCOUNTS,
};
