import type { Breach, HourLimit, WorkDocument } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';

export const HOUR_LIMIT_LABELS: Record<HourLimit['code'], Bilingual> = {
  minor_daily_hours: { ja: '18歳未満の1日の上限', en: 'the daily limit for under-18s' },
  minor_weekly_hours: { ja: '18歳未満の1週間の上限', en: 'the weekly limit for under-18s' },
  visa_hours: { ja: '在留資格による7日間の上限', en: "the visa's limit for any 7 days" },
  holiday_daily_hours: { ja: '長期休暇中の1日の上限', en: 'the daily limit in school holidays' },
  holiday_weekly_hours: {
    ja: '長期休暇中の1週間の上限',
    en: 'the weekly limit in school holidays',
  },
};

export const WORK_DOCUMENT_LABELS: Record<WorkDocument, Bilingual> = {
  age_certificate: {
    ja: '年齢証明書（住民票記載事項証明書など）',
    en: 'Age certificate (from the city office)',
  },
  guardian_consent: { ja: '保護者の同意書', en: "Guardian's written consent" },
  residence_card: {
    ja: '在留カード（この仕事ができる許可つき）',
    en: 'Residence card that permits this work',
  },
  changed_details: {
    ja: '変更した氏名・生年月日・就労資格の証明',
    en: 'Proof of the changed name, birth date or work status',
  },
};

export function describeBreach(breach: Breach): Bilingual {
  switch (breach) {
    case 'too_young':
      return { ja: '就労できない年齢', en: 'Too young to work' };
    case 'minor_night_work':
      return { ja: '18歳未満の深夜勤務', en: 'Night work under 18' };
    case 'no_day_off':
      return { ja: '週の休日なし', en: 'No day off that week' };
    case 'card_expires':
      return { ja: '在留カードの期限後', en: 'Past the residence card' };
    case 'break_too_short':
      return { ja: '休憩の不足', en: 'Break too short' };
    default:
      return {
        ja: `${HOUR_LIMIT_LABELS[breach].ja}を超過`,
        en: `Over ${HOUR_LIMIT_LABELS[breach].en}`,
      };
  }
}
