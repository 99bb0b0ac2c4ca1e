import {
  addDays,
  dayOf,
  IMPORT_FIELDS,
  type ImportField,
  type Language,
} from '@single-shift/rules';
import { type Bilingual, CATEGORY_LABELS, importHeader } from '@single-shift/words';
import { csvForExcel } from '../../../platform/csv.ts';

/** Every column, over an example whose title makes the import pass over it. */
export function blankFile(now: Date, language: Language) {
  const date = addDays(dayOf(now), 7);
  const example: Partial<Record<ImportField, string | Bilingual>> = {
    title: { ja: '（例）披露宴サービス', en: '(Example) Reception service' },
    venue: { ja: '登録済みの会場名', en: 'A name from Venues' },
    category: CATEGORY_LABELS.bridal,
    date,
    startTime: '10:00',
    endTime: '17:00',
    breakMinutes: '60',
    hourlyYen: '1400',
    slots: '20',
    eventName: { ja: '鳳凰の間 披露宴', en: 'Ballroom wedding' },
    transportYen: '500',
    noExperienceOk: { ja: '○', en: 'yes' },
    dailyPayOk: { ja: '○', en: 'yes' },
    deadline: `${addDays(date, -1)} 18:00`,
  };
  const cells = IMPORT_FIELDS.map((field) => example[field] ?? '').map((cell) =>
    typeof cell === 'string' ? cell : cell[language],
  );
  const header = IMPORT_FIELDS.map((field) => importHeader(field, language));
  return csvForExcel(header, [[cells]]);
}
