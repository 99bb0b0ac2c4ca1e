import { z } from 'zod';
import { id } from './fields.ts';

export const MAX_DATES_AT_ONCE = 31;

export const severalApplicationsForm = z.object({
  postingIds: z.array(id).min(1).max(MAX_DATES_AT_ONCE),
});
