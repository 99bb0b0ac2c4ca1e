import type { ImportProblem } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import { formatNumber } from './format.ts';

export function importWording(problem: ImportProblem, name: string): Bilingual {
  switch (problem.code) {
    case 'not_a_spreadsheet':
      return {
        ja: 'ファイルを読み取れません。CSVかExcelブック（.xlsx）で保存し直してください。',
        en: 'The file could not be read. Save it again as CSV or as an Excel workbook (.xlsx).',
      };
    case 'old_or_locked_workbook':
      return {
        ja: '古い形式（.xls）か、パスワード付きのブックです。パスワードなしの .xlsx で保存し直してください。',
        en: 'This workbook is an old .xls or has a password. Save it as .xlsx with no password.',
      };
    case 'unpacks_too_large':
      return {
        ja: `ブックを展開すると上限の${problem.megabytes} MBを超えます。求人のシートだけを保存してください。`,
        en: `The workbook unpacks to over the limit of ${problem.megabytes} MB. Save the sheet of postings on its own.`,
      };
    case 'too_many_cells':
      return {
        ja: 'セルの範囲が広すぎます。表だけを新しいブックにコピーしてください。',
        en: 'The file spans too many cells. Copy only the table into a new workbook.',
      };
    case 'too_many_rows':
      return {
        ja: `上限の${formatNumber(problem.maximum)}行を超えています。ファイルを分けてください。`,
        en: `The file is over the limit of ${formatNumber(problem.maximum)} rows. Split it.`,
      };
    case 'unclosed_quote':
      return {
        ja: `${problem.row}行目の引用符（"）が閉じていません。`,
        en: `A quotation mark (") in row ${problem.row} is never closed.`,
      };
    case 'no_rows':
      return {
        ja: '求人の行がありません。見出しの下に、1行に1件ずつ入力してください。',
        en: 'The file has no postings. Write one on each row under the header.',
      };
    case 'several_sheets':
      return {
        ja: `求人のシートが複数あります（${problem.sheets.join('、')}）。取り込むシートを選んでください。`,
        en: `Several sheets hold postings (${problem.sheets.join(', ')}). Choose the sheet to import.`,
      };
    case 'missing_column':
      return {
        ja: `「${name}」の列がありません。列を追加するか、どの列かを指定してください。`,
        en: `There is no column for “${name}”. Add one, or say which column holds it.`,
      };
    case 'repeated_column':
      return {
        ja: `「${name}」の列が複数あります。1つだけにしてください。`,
        en: `More than one column holds “${name}”. Keep only one.`,
      };
    case 'extra_cells':
      return {
        ja: '見出しより多くの列があります。1,400 のようにカンマを含む値は " で囲んでください。',
        en: 'The row has more cells than the header. Put a value with a comma, such as 1,400, in quotation marks.',
      };
    case 'repeated_row':
      return {
        ja: `${problem.firstRow}行目と同じ内容です。片方を消すか、募集人数を合算してください。`,
        en: `This repeats row ${problem.firstRow}. Delete one, or add their slots together.`,
      };
    case 'formula_error':
      return {
        ja: `${name}のセルが数式のエラーになっています。`,
        en: `${name} holds a formula's error.`,
      };
    case 'no_year':
      return {
        ja: `${name}に年がありません。2027/1/9 のように入力してください。`,
        en: `${name} has no year. Write it as 2027/1/9.`,
      };
    case 'ambiguous_date':
      return {
        ja: `${name}の年・月・日の順を判断できません。2027/1/9 のように4桁の年から入力してください。`,
        en: `${name} leaves the order of year, month and day open. Start with the whole year, as in 2027/1/9.`,
      };
    case 'wrong_weekday':
      return {
        ja: `${name}の日付と曜日が合っていません。`,
        en: `${name} does not fall on the weekday written beside it.`,
      };
    case 'ambiguous_number':
      return {
        ja: `${name}の「.」が小数点か桁区切りかを判断できません。1400 のように入力してください。`,
        en: `${name} has a point that could mark decimals or thousands. Write it as 1400.`,
      };
    case 'ambiguous_duration':
      return {
        ja: `${name}の単位が時間か分かを判断できません。60分、1時間のように入力してください。`,
        en: `${name} could be in hours or in minutes. Write it as 60 min or 1 h.`,
      };
    case 'not_yes_or_no':
      return {
        ja: `${name}は ○ か × で入力してください。`,
        en: `${name} must be yes or no, such as ○ or ×.`,
      };
    case 'not_one_of':
      return {
        ja: `${name}は次のいずれかにしてください：${problem.choices.join('、')}`,
        en: `${name} must be one of: ${problem.choices.join(', ')}.`,
      };
    case 'unknown_venue':
      return {
        ja: 'この名前の会場はありません。名前を確認するか、先に「会場」で登録してください。',
        en: 'No venue has this name. Check it, or add it under Venues first.',
      };
    case 'ambiguous_venue':
      return {
        ja: '同じ名前の会場が複数あります。「会場」で区別できる名前にしてください。',
        en: 'Several venues have this name. Give them different names under Venues.',
      };
  }
}
