import type { DayPart, Language, SavedFilters } from '@single-shift/rules';
import {
  type Bilingual,
  CATEGORY_LABELS,
  dotted,
  fieldName,
  formatDay,
  formatYen,
  prefectureName,
} from '@single-shift/words';
import { COMMON } from './common';

export const DAY_PART_NAMES: Record<DayPart, Bilingual> = {
  morning: { ja: '朝', en: 'Morning' },
  afternoon: { ja: '昼', en: 'Afternoon' },
  evening: { ja: '夕方', en: 'Evening' },
  night: { ja: '夜', en: 'Night' },
};

export const HOW_ALERTS_COME = {
  ja: '応募できる新しいシフトが出たら、まとめてお知らせします。21時〜8時には届きません。',
  en: 'New shifts that you can take come bundled in one alert, and never between 21:00 and 08:00.',
};

export const payFloor = (yen: number) => ({ ja: `${formatYen(yen)}〜`, en: `${formatYen(yen)}+` });

const FLAGS = ['fitsFreeTime', 'dailyPayOk', 'noExperienceOk', 'featured'] as const;

/** `Tokyo · Cafe · ¥1,400+` */
export function describeSearch(filters: SavedFilters, language: Language): string {
  const { prefecture, area, words, category, minHourlyYen, timeOfDay, dateFrom, dateTo } = filters;
  const days = [...new Set([dateFrom, dateTo])].map((day) => (day ? formatDay(day, language) : ''));
  return dotted(
    prefecture ? prefectureName(prefecture, language) : COMMON.allPrefectures[language],
    area,
    words && { ja: `「${words}」`, en: `“${words}”` }[language],
    category && CATEGORY_LABELS[category][language],
    days.join('–'),
    timeOfDay && DAY_PART_NAMES[timeOfDay][language],
    minHourlyYen !== undefined && payFloor(minHourlyYen)[language],
    ...FLAGS.map((flag) => filters[flag] && fieldName(flag, language)),
  );
}
