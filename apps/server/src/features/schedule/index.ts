import type { Feature } from '../../platform/feature.ts';
import { routes } from './routes.ts';

export { eraseDeclarations } from './erase.ts';
export { freeTimeSchema, readFreeTime, saveFreeTime } from './free-time.ts';
export { holdShift, holdTraining, recountShift, releaseTime, releaseTimes } from './held-times.ts';
export { storeOtherJob } from './other-jobs.ts';
export { lookUpCommitments, scheduleAround, scheduleFrom } from './read.ts';
export { readScheduleOf, scheduleSchema } from './view.ts';
export { dropSchoolHoliday, storeSchoolHoliday } from './school-holidays.ts';

export const schedule: Feature = { name: 'schedule', routes };
