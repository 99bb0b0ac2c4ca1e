import holidays from 'japanese-holidays';
import { type Day, instantAt } from './japan-time.ts';

/** A national holiday, or the day off that stands in for one. */
export const isPublicHoliday = (day: Day): boolean => Boolean(holidays.isHolidayAt(instantAt(day)));
