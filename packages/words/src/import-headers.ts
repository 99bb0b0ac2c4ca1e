import type { ImportField, Language } from '@single-shift/rules';
import { fieldName } from './field-names.ts';

const SHORT_NAMES: Partial<Record<ImportField, string>> = { startTime: '開始', endTime: '終了' };

/** A column's header in the import's template. */
export const importHeader = (field: ImportField, language: Language): string =>
  language === 'en' ? field : (SHORT_NAMES[field] ?? fieldName(field, 'ja'));
