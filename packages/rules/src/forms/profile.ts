import { z } from 'zod';
import { ageOn, MINIMUM_PROFILE_AGE } from '../age.ts';
import { type Day, dayOf } from '../japan-time.ts';
import { CATEGORIES, GENDERS, LANGUAGES, STUDENT_TYPES, WORK_STATUSES } from '../vocabulary.ts';
import { blankable, day, kana, phone, prefecture, requiredText } from './fields.ts';
import { failing, type InputProblem } from './input-error.ts';

/** All of the profile's rules but the one that needs a clock. */
export const profileForm = z.object({
  familyName: requiredText(50),
  givenName: requiredText(50),
  kana,
  birthDate: day,
  phone,
  gender: blankable(z.enum(GENDERS)),
  studentType: z.enum(STUDENT_TYPES),
  experienceTags: z
    .array(requiredText(40))
    .max(20)
    .overwrite((tags) => [...new Set(tags)])
    .meta({ description: `The app offers the job categories: ${CATEGORIES.join(', ')}.` }),
  workStatus: z.enum(WORK_STATUSES),
});
export type Profile = z.output<typeof profileForm>;

export function birthDateProblem(birthDate: Day, now: Date): InputProblem | null {
  const age = ageOn(birthDate, dayOf(now));
  if (age < 0) return { code: 'in_future' };
  return age < MINIMUM_PROFILE_AGE ? { code: 'under_age', minimum: MINIMUM_PROFILE_AGE } : null;
}

export const profileFormAt = (now: Date) =>
  profileForm.extend({
    birthDate: day.superRefine((birthDate, context) => {
      const problem = birthDateProblem(birthDate, now);
      if (problem) context.addIssue(failing(problem));
    }),
  });

export const fullName = (person: Pick<Profile, 'familyName' | 'givenName'>): string =>
  `${person.familyName} ${person.givenName}`;

export const preferencesForm = z
  .object({
    language: z.enum(LANGUAGES),
    prefecture: prefecture.nullable(),
    pushPromo: z.boolean(),
    pushShift: z.boolean(),
    locationAllowed: z.boolean(),
  })
  .partial();

/** What an identity check vouches for. */
export const changesCheckedDetails = (before: Profile, after: Profile): boolean =>
  (['familyName', 'givenName', 'kana', 'birthDate'] as const).some(
    (field) => before[field] !== after[field],
  );
