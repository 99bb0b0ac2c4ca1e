import type { z } from 'zod';

/** What can be wrong with a spreadsheet, one of its columns or one of its cells. */
export type ImportProblem =
  | { code: 'not_a_spreadsheet' }
  | { code: 'old_or_locked_workbook' }
  | { code: 'unpacks_too_large'; megabytes: number }
  | { code: 'too_many_cells' }
  | { code: 'too_many_rows'; maximum: number }
  | { code: 'unclosed_quote'; row: number }
  | { code: 'no_rows' }
  | { code: 'several_sheets'; sheets: string[] }
  | { code: 'missing_column' }
  | { code: 'repeated_column' }
  | { code: 'extra_cells' }
  | { code: 'repeated_row'; firstRow: number }
  | { code: 'formula_error' }
  | { code: 'no_year' }
  | { code: 'ambiguous_date' }
  | { code: 'wrong_weekday' }
  | { code: 'ambiguous_number' }
  | { code: 'ambiguous_duration' }
  | { code: 'not_yes_or_no' }
  | { code: 'not_one_of'; choices: string[] }
  | { code: 'unknown_venue' }
  | { code: 'ambiguous_venue' };

/** What is wrong with one field, with the figure that would be right. */
export type InputProblem =
  | ImportProblem
  | { code: 'required' }
  | { code: 'invalid' }
  | { code: 'too_short'; minimum: number }
  | { code: 'too_long'; maximum: number }
  | { code: 'too_many'; maximum: number }
  | { code: 'too_few'; minimum: number }
  | { code: 'too_small'; minimum: number }
  | { code: 'too_large'; maximum: number }
  | { code: 'not_a_number' }
  | { code: 'not_whole' }
  | { code: 'not_multiple'; unit: number }
  | { code: 'unprintable' }
  | { code: 'not_email' }
  | { code: 'not_phone' }
  | { code: 'not_kana' }
  | { code: 'not_date' }
  | { code: 'not_time' }
  | { code: 'not_instant' }
  | { code: 'under_age'; minimum: number }
  | { code: 'outside_japan' }
  | { code: 'in_past' }
  | { code: 'in_future' }
  | { code: 'after_start' }
  | { code: 'not_after_start' }
  | { code: 'before_range_start' }
  | { code: 'range_too_long'; days: number }
  | { code: 'not_checked' }
  | { code: 'not_a_tax_band'; line: number }
  | { code: 'over_a_day' }
  | { code: 'outside_shift' }
  | { code: 'break_too_long' }
  | { code: 'break_too_short'; minimum: number }
  | { code: 'below_minimum_wage'; minimum: number }
  | { code: 'not_digits'; minimum: number; maximum: number }
  | { code: 'not_bank_name' }
  | { code: 'bank_name_too_long'; maximum: number }
  | { code: 'not_japan_post_symbol' }
  | { code: 'not_japan_post_number' }
  | { code: 'not_an_image' }
  | { code: 'too_many_pixels'; maximum: number }
  | { code: 'file_too_large'; megabytes: number }
  | { code: 'not_a_video' }
  | { code: 'not_h264' }
  | { code: 'has_quiz' }
  | { code: 'overlaps_other_work' }
  | { code: 'wrong_password' }
  | { code: 'too_common' }
  | { code: 'wrong_clock_code' }
  | { code: 'unknown' }
  | { code: 'never_stored' }
  | { code: 'taken' }
  | { code: 'wrong_code' };

export type InputError = InputProblem & { field: string };

/** Options for `refine` and `addIssue`. They hold no words, so each reader gets their language. */
export const failing = (problem: InputProblem, field?: string) => ({
  code: 'custom' as const,
  params: problem,
  path: field ? [field] : [],
});

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

function problemOf(issue: Issue): InputProblem {
  if (issue.code === 'custom' && issue.params) {
    // `failing` is the only source of these.
    return issue.params as InputProblem;
  }
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return { code: 'required' };
  }
  if (issue.code === 'too_small') {
    const minimum = Number(issue.minimum);
    if (issue.origin === 'array') return { code: 'required' };
    return { code: issue.origin === 'string' ? 'too_short' : 'too_small', minimum };
  }
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    if (issue.origin === 'array') return { code: 'too_many', maximum };
    return { code: issue.origin === 'string' ? 'too_long' : 'too_large', maximum };
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return { code: 'not_whole' };
  if (issue.code === 'invalid_type' && issue.expected === 'number') return { code: 'not_a_number' };
  return { code: 'invalid' };
}

/** The issue must carry its input: parse with `reportInput`, or call this from an error map. */
export const inputErrorOf = (issue: Issue): InputError => ({
  field: (issue.path ?? []).map(String).join('.'),
  ...problemOf(issue),
});
