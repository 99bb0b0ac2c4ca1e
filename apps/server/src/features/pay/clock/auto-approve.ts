import { clockedSpan, matchesPlan } from '@single-shift/rules';
import type { Job } from '../../../platform/feature.ts';
import { Problem } from '../../../platform/problem.ts';
import { write } from '../../../platform/write.ts';
import { lockApplication } from '../../shifts/index.ts';
import { approveLocked } from '../attendance/approve.ts';
import { readClocking } from './read.ts';

/** Lets "paid today" hold on a Saturday night, when nobody is in the office. */
export const autoApproveJob: Job = {
  name: 'approve as planned',
  async run(context, applicationId) {
    await write(context, 'attendance.approve', async (tx) => {
      const application = await lockApplication(tx, applicationId);
      const clocking = await readClocking(tx.db, applicationId);
      if (application.status !== 'confirmed' || !matchesPlan(application, clocking))
        return applicationId;
      const { checkOut } = clockedSpan(application, clocking);
      const { startsAt: checkIn, breakMinutes } = application.posting;
      return approveLocked(tx, application, {
        checkIn,
        checkOut,
        breakMinutes,
        extraYen: null,
        reason: null,
      });
    }).catch((error: unknown) => {
      // What a rule refuses is left on the roster for a coordinator.
      if (!(error instanceof Problem)) throw error;
    });
  },
};
