import { z } from 'zod';
import { blankable, requiredText, wholeNumber } from './fields.ts';

const message = blankable(requiredText(500));

export const lateNoticeForm = z.object({ minutes: wholeNumber(1, 240), message });

export const absenceNoticeForm = z.object({ message });
