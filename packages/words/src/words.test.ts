import * as rules from '@single-shift/rules';
import { expect, test } from 'vitest';
import { languageOf } from './bilingual.ts';
import { fieldName } from './field-names.ts';
import {
  formatDistance,
  formatDuration,
  formatInstant,
  formatPhone,
  formatShiftTime,
  formatYen,
} from './format.ts';
import { errorsIn } from './input-errors.ts';
import { prefectureName } from './prefectures.ts';
import { describeTermChange } from './term-changes.ts';

const inBoth = (word) => rules.LANGUAGES.map(word);

test('figures are printed as people write them', () => {
  const overnight = { date: '2027-01-09', startTime: '22:00', endTime: '02:00' };
  expect(inBoth((language) => formatShiftTime(overnight, language))).toEqual([
    '1/9(土) 22:00–翌02:00',
    'Sat 9 Jan 22:00–02:00 (+1)',
  ]);
  expect(inBoth((language) => formatDuration(330, language))).toEqual(['5時間30分', '5 h 30 min']);
  expect(formatInstant('2027-01-09T15:00:00Z', 'ja')).toBe('1/10(日) 00:00');
  expect([8400, -350].map(formatYen)).toEqual(['¥8,400', '−¥350']);
  expect([840, 9960].map(formatDistance)).toEqual(['0.8 km', '10 km']);
  expect(['09012345678', '0312345678', '0120123456', '0751234567'].map(formatPhone)).toEqual([
    '090-1234-5678',
    '03-1234-5678',
    '0120-123-456',
    '0751234567',
  ]);
  expect(['01', '13', '47'].map((code) => prefectureName(code, 'en'))).toEqual([
    'Hokkaido',
    'Tokyo',
    'Okinawa',
  ]);
});

test('Japanese is the default, and English serves everyone else', () => {
  expect([undefined, '*', 'ja-JP,en;q=0.8', 'en-US', 'vi'].map(languageOf)).toEqual([
    'ja',
    'ja',
    'ja',
    'en',
    'en',
  ]);
});

test('every field that a person fills in has a Japanese name', () => {
  const {
    signUpForm,
    resetForm,
    staffAccountForm,
    profileForm,
    venueForm,
    agencyForm,
    attendanceForm,
    termsSchema,
  } = rules;
  const forms = [
    signUpForm,
    resetForm,
    staffAccountForm,
    profileForm,
    venueForm,
    agencyForm,
    attendanceForm,
    termsSchema,
    rules.postingForm.in,
  ];
  const fields = forms.flatMap((form) => Object.keys(form.shape));
  expect(fields.filter((field) => fieldName(field, 'ja') === field)).toEqual([]);
});

test("a form's errors name their field", () => {
  const messages = inBoth(
    (language) =>
      rules.signUpForm.safeParse({ email: 'a@example.com', password: 'short' }, errorsIn(language))
        .error?.issues[0]?.message,
  );
  expect(messages).toEqual([
    'パスワードは8文字以上にしてください。',
    'Password must be at least 8 characters.',
  ]);
});

test('a changed term is shown in its own unit', () => {
  expect(describeTermChange({ field: 'dailyWageYen', from: null, to: 9000 }, 'en')).toEqual({
    name: 'Daily wage',
    from: 'None',
    to: '¥9,000',
  });
  expect(describeTermChange({ field: 'breakMinutes', from: 45, to: 60 }, 'ja')).toEqual({
    name: '休憩',
    from: '45分',
    to: '1時間',
  });
});
