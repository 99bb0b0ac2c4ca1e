import type { Day } from './japan-time.ts';

export const MINIMUM_PROFILE_AGE = 15;
export const ADULT_AGE = 18;

const yearOf = (day: Day): number => Number(day.slice(0, 4));
const monthAndDay = (day: Day): string => day.slice(5);

/** Someone born on 29 February turns a year older on 1 March in a common year. */
export function ageOn(birthDate: Day, day: Day): number {
  const birthdayIsAhead = monthAndDay(day) < monthAndDay(birthDate);
  return yearOf(day) - yearOf(birthDate) - (birthdayIsAhead ? 1 : 0);
}

/** The first 1 April on or after the 15th birthday (Labour Standards Act, art. 56). */
export function firstWorkingDay(birthDate: Day): Day {
  const yearsToWait = monthAndDay(birthDate) <= '04-01' ? 15 : 16;
  return `${yearOf(birthDate) + yearsToWait}-04-01`;
}
