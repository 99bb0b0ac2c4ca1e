import type { Language, TermChange } from '@single-shift/rules';
import { fieldName } from './field-names.ts';
import { formatDay, formatDuration, formatYen } from './format.ts';

const NONE = { ja: 'なし', en: 'None' };
const YES = { ja: 'はい', en: 'Yes' };
const NO = { ja: 'いいえ', en: 'No' };

function formatTerm(field: TermChange['field'], value: TermChange['to'], language: Language) {
  if (value === null) return NONE[language];
  if (typeof value === 'boolean') return (value ? YES : NO)[language];
  if (typeof value === 'number') {
    return field === 'breakMinutes' ? formatDuration(value, language) : formatYen(value);
  }
  if (Array.isArray(value)) return value.join(' / ') || NONE[language];
  return field === 'date' ? formatDay(value, language) : value || NONE[language];
}

export const describeTermChange = ({ field, from, to }: TermChange, language: Language) => ({
  name: fieldName(field, language),
  from: formatTerm(field, from, language),
  to: formatTerm(field, to, language),
});
