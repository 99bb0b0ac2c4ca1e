import {
  type InputError,
  inputErrorOf,
  type InputProblem,
  type Language,
} from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import { fieldName } from './field-names.ts';
import { formatNumber, formatYen } from './format.ts';
import { importWording } from './import-errors.ts';

function wording(problem: InputProblem, name: string): Bilingual {
  switch (problem.code) {
    case 'required':
      return { ja: `${name}を入力してください。`, en: `${name} is required.` };
    case 'invalid':
      return { ja: `${name}の値が正しくありません。`, en: `${name} is not valid.` };
    case 'too_short':
      return {
        ja: `${name}は${problem.minimum}文字以上にしてください。`,
        en: `${name} must be at least ${problem.minimum} characters.`,
      };
    case 'too_long':
      return {
        ja: `${name}は${formatNumber(problem.maximum)}文字以内にしてください。`,
        en: `${name} must be at most ${formatNumber(problem.maximum)} characters.`,
      };
    case 'too_many':
      return {
        ja: `${name}は${problem.maximum}件以内にしてください。`,
        en: `${name} can have at most ${problem.maximum} items.`,
      };
    case 'too_few':
      return {
        ja: `${name}は${problem.minimum}件以上必要です。`,
        en: `${name} needs at least ${problem.minimum} items.`,
      };
    case 'not_multiple':
      return {
        ja: `${name}は${problem.unit}単位にしてください。`,
        en: `${name} must be a multiple of ${problem.unit}.`,
      };
    case 'too_small':
      return {
        ja: `${name}は${formatNumber(problem.minimum)}以上にしてください。`,
        en: `${name} must be at least ${formatNumber(problem.minimum)}.`,
      };
    case 'too_large':
      return {
        ja: `${name}は${formatNumber(problem.maximum)}以下にしてください。`,
        en: `${name} must be at most ${formatNumber(problem.maximum)}.`,
      };
    case 'not_a_number':
      return { ja: `${name}は数字で入力してください。`, en: `${name} must be a number.` };
    case 'not_whole':
      return { ja: `${name}は整数で入力してください。`, en: `${name} must be a whole number.` };
    case 'unprintable':
      return {
        ja: `${name}に使えない文字が含まれています。`,
        en: `${name} has a character that cannot be saved.`,
      };
    case 'not_email':
      return {
        ja: `${name}は name@example.com の形で入力してください。`,
        en: `${name} must look like name@example.com.`,
      };
    case 'not_phone':
      return {
        ja: `${name}は0から始まる10〜11桁で入力してください。`,
        en: `${name} must be a Japanese number of 10 or 11 digits.`,
      };
    case 'not_kana':
      return {
        ja: `${name}はカタカナかひらがなで入力してください。`,
        en: `${name} must be in katakana or hiragana only.`,
      };
    case 'not_date':
      return {
        ja: `${name}は実在する日付を年・月・日の順で入力してください。`,
        en: `${name} must be a real date, as year, month and day.`,
      };
    case 'not_time':
      return {
        ja: `${name}は 18:00 のように入力してください。`,
        en: `${name} must be a time such as 18:00.`,
      };
    case 'not_instant':
      return {
        ja: `${name}は日付と時刻を入力してください。`,
        en: `${name} must be a date and a time.`,
      };
    case 'under_age':
      return {
        ja: `登録できるのは${problem.minimum}歳以上の方です。${name}を確認してください。`,
        en: `${name}: you must be ${problem.minimum} or older to register.`,
      };
    case 'outside_japan':
      return {
        ja: `${name}が日本の範囲外です。緯度と経度が逆になっていないか確認してください。`,
        en: `${name} is outside Japan. Check that latitude and longitude are not swapped.`,
      };
    case 'in_past':
      return { ja: `${name}がすでに過ぎています。`, en: `${name} has already passed.` };
    case 'in_future':
      return { ja: `${name}が未来になっています。`, en: `${name} is in the future.` };
    case 'after_start':
      return {
        ja: `${name}は勤務の開始以前にしてください。`,
        en: `${name} cannot be after the shift starts.`,
      };
    case 'not_after_start':
      return { ja: `${name}は開始より後にしてください。`, en: `${name} must be after the start.` };
    case 'before_range_start':
      return {
        ja: `${name}は開始日以降にしてください。`,
        en: `${name} cannot be before the first day.`,
      };
    case 'range_too_long':
      return {
        ja: `${name}は開始日から${problem.days}日以内にしてください。`,
        en: `${name} must be within ${problem.days} days of the first day.`,
      };
    case 'not_checked':
      return { ja: `「${name}」の確認も必要です。`, en: `“${name}” must be recorded too.` };
    case 'not_a_tax_band':
      return {
        ja: `${name}の${problem.line}行目を確認してください。金額・税額・超過分の税率（%）の順に、0円から昇順で並べます。`,
        en: `${name}: check line ${problem.line}. Each has the pay, the tax and the % of the excess, rising from ¥0.`,
      };
    case 'over_a_day':
      return {
        ja: `${name}は開始から24時間以内にしてください。`,
        en: `${name} must be within 24 hours after the start.`,
      };
    case 'outside_shift':
      return {
        ja: `${name}がシフトの時間と重なっていません。日付を確認してください。`,
        en: `${name} does not fall within the shift. Check the date.`,
      };
    case 'break_too_long':
      return {
        ja: `${name}は勤務時間より短くしてください。`,
        en: `${name} must be shorter than the shift.`,
      };
    case 'break_too_short':
      return {
        ja: `この勤務時間では${name}が${problem.minimum}分以上必要です。`,
        en: `${name} must be at least ${problem.minimum} minutes for a shift this long.`,
      };
    case 'below_minimum_wage':
      return {
        ja: `${name}が最低賃金（1時間あたり${formatYen(problem.minimum)}）を下回っています。`,
        en: `${name} is under the minimum wage of ${formatYen(problem.minimum)} an hour.`,
      };
    case 'not_digits': {
      const { minimum, maximum } = problem;
      return minimum === maximum
        ? {
            ja: `${name}は${maximum}桁の数字で入力してください。`,
            en: `${name} must be ${maximum} digits.`,
          }
        : {
            ja: `${name}は${maximum}桁以内の数字で入力してください。`,
            en: `${name} must be at most ${maximum} digits.`,
          };
    }
    case 'not_bank_name':
      return {
        ja: `${name}は通帳のとおり、カタカナか英字で入力してください。`,
        en: `${name} must be in kana or the letters A to Z, as in your passbook.`,
      };
    case 'bank_name_too_long':
      return {
        ja: `${name}は${problem.maximum}文字以内にしてください（濁点・半濁点も1文字です）。`,
        en: `${name} must fit in ${problem.maximum} characters, counting each voicing mark as one.`,
      };
    case 'not_japan_post_symbol':
      return {
        ja: `${name}は、1か0で始まり0で終わる5桁の数字です。`,
        en: `${name} must be 5 digits that start with 1 or 0 and end with 0.`,
      };
    case 'not_japan_post_number':
      return {
        ja: `${name}を確認してください。記号が1で始まる口座は末尾が1の8桁以内、0で始まる口座は7桁以内です。`,
        en: `${name} must end in 1 for a symbol that starts with 1, or have at most 7 digits for one that starts with 0.`,
      };
    case 'not_an_image':
      return {
        ja: `${name}を読み取れません。JPEG・PNG・WebPの画像を送ってください。`,
        en: `${name} could not be read. Send a JPEG, PNG or WebP image.`,
      };
    case 'too_many_pixels':
      return {
        ja: `${name}が大きすぎます（上限は${problem.maximum}メガピクセル）。`,
        en: `${name} is over the limit of ${problem.maximum} megapixels.`,
      };
    case 'file_too_large':
      return {
        ja: `${name}が上限の${problem.megabytes} MBを超えています。`,
        en: `${name} is over the limit of ${problem.megabytes} MB.`,
      };
    case 'not_a_video':
      return {
        ja: `${name}を読み取れません。途中で切れていない、1秒以上のMP4を選んでください。`,
        en: `${name} could not be read. Choose a complete MP4 of a second or more.`,
      };
    case 'not_h264':
      return {
        ja: `${name}は再生できない端末があります。H.264で書き出してください（iPhoneでは「互換性優先」）。`,
        en: `${name} would not play on every phone. Export it as H.264 (on an iPhone, “Most Compatible”).`,
      };
    case 'has_quiz':
      return { ja: 'この日のクイズはすでにあります。', en: 'That day already has a quiz.' };
    case 'overlaps_other_work':
      return {
        ja: `${name}が、この方の承認済みの別の勤務と重なっています。`,
        en: `${name} overlaps hours already approved for this worker's other shift.`,
      };
    case 'wrong_clock_code':
      return {
        ja: 'このシフトのコードではありません。現場の用紙を確認してください。',
        en: "That is not this shift's code. Check the sheet at the venue.",
      };
    case 'too_common':
      return {
        ja: 'よく使われていて推測されやすいパスワードです。関係のない言葉をいくつかつなげてみてください。',
        en: 'This password is too easy to guess. Try a few unrelated words together.',
      };
    case 'wrong_password':
      return { ja: `${name}が違います。`, en: `${name} is wrong.` };
    case 'unknown':
      return { ja: `${name}が見つかりません。`, en: `${name} was not found.` };
    case 'never_stored':
      return {
        ja: `位置情報は保存しないため、${name}は指定できません。`,
        en: `${name} cannot be saved, since a position is never stored.`,
      };
    case 'taken':
      return { ja: `この${name}はすでに使われています。`, en: `${name} is already in use.` };
    case 'wrong_code':
      return {
        ja: `${name}が違うか、有効期限が切れています。`,
        en: `${name} is wrong or has expired.`,
      };
    default:
      return importWording(problem, name);
  }
}

export const describeInputError = (error: InputError, language: Language): string =>
  wording(error, fieldName(error.field, language))[language];

/** Parse options that word a form's errors as the server words its own. */
export const errorsIn = (language: Language) => ({
  error: (issue: Parameters<typeof inputErrorOf>[0]): string =>
    describeInputError(inputErrorOf(issue), language),
});
