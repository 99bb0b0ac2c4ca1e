import { documentsForm, fields, otherJobForm, schoolHolidayForm } from '@single-shift/rules';
import { done, emptyReply, idParams, route } from '../../platform/http/route.ts';
import { readScheduleOf, scheduleSchema } from '../schedule/index.ts';
import {
  addSchoolHoliday,
  declareOtherJob,
  recordDocuments,
  removeSchoolHoliday,
} from './limits.ts';

const staffRecord = {
  method: 'POST',
  access: 'coordinator',
  params: idParams,
  reply: scheduleSchema,
} as const;

export const limitRoutes = [
  route({
    method: 'PUT',
    url: '/me/other-jobs',
    summary: 'Declare hours at other jobs, which count toward the limits',
    access: 'worker',
    body: otherJobForm,
    reply: scheduleSchema,
    handle: async (context, { body }) =>
      readScheduleOf(context, await declareOtherJob(context, body)),
  }),
  route({
    ...staffRecord,
    url: '/staff/workers/:id/documents',
    summary: 'Record documents outside a confirmation, such as a renewed residence card',
    body: documentsForm,
    reply: emptyReply,
    handle: (context, { params, body }) => recordDocuments(context, params.id, body).then(done),
  }),
  route({
    ...staffRecord,
    url: '/staff/workers/:id/school-holidays',
    summary: 'Record a school holiday, in which a student visa allows 8 hours a day',
    body: schoolHolidayForm,
    status: 201,
    handle: async (context, { params, body }) =>
      readScheduleOf(context, await addSchoolHoliday(context, params.id, body)),
  }),
  route({
    ...staffRecord,
    method: 'DELETE',
    url: '/staff/workers/:id/school-holidays/:holidayId',
    summary: 'Remove a school holiday that no booking depends on',
    params: idParams.extend({ holidayId: fields.id }),
    handle: async (context, { params }) =>
      readScheduleOf(context, await removeSchoolHoliday(context, params.id, params.holidayId)),
  }),
];
