import { attendanceForm } from '@single-shift/rules';
import { idParams, route } from '../../platform/http/route.ts';
import { approve } from './approve.ts';
import { attendanceSchema, readAttendance } from './attendance-view.ts';

export const routes = [
  route({
    method: 'POST',
    url: '/staff/applications/:id/approve',
    summary: 'Record the hours worked and approve their pay',
    access: 'coordinator',
    params: idParams,
    body: attendanceForm,
    reply: attendanceSchema,
    handle: async (context, { params, body }) =>
      readAttendance(context.db, await approve(context, params.id, body)),
  }),
];
