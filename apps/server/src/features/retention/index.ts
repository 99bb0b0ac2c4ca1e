import type { Feature } from '../../platform/feature.ts';
import { forgetOldRecords } from './forget-old-records.ts';

export const retention: Feature = {
  name: 'retention',
  sweeps: [{ name: 'forget old wage records', everySeconds: 3600, run: forgetOldRecords }],
};
