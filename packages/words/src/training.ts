import { type Category, dayOf, type Language, type Span, timeOf } from '@single-shift/rules';
import { formatShiftTime } from './format.ts';
import { CATEGORY_LABELS } from './labels.ts';

export function describeSession(
  { category, startsAt, endsAt }: Span & { category: Category },
  language: Language,
) {
  const { ja, en } = CATEGORY_LABELS[category];
  return {
    title: { ja: `${ja}研修`, en: `${en} training` }[language],
    when: formatShiftTime(
      { date: dayOf(startsAt), startTime: timeOf(startsAt), endTime: timeOf(endsAt) },
      language,
    ),
  };
}
