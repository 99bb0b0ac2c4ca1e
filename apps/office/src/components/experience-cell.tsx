import type { StaffApplication } from '@single-shift/api-client';
import { CATEGORIES, type Language } from '@single-shift/rules';
import { CATEGORY_LABELS, describeReliability, dotted } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { TwoLines } from '../ui/page.tsx';
import { Tag } from '../ui/tag.tsx';

export const EXPERIENCE = { ja: '経験', en: 'Experience' };

const TEXT = {
  here: (count: number) => ({ ja: `この会場で${count}回`, en: `${count} at this venue` }),
  trained: { ja: '研修済み', en: 'Trained' },
  regular: { ja: '常連', en: 'Regular' },
};

/** A tag is a category's key when the app wrote it, and free text from anywhere else. */
export const describeTags = (tags: string[], language: Language): string =>
  dotted(
    ...tags.map((tag) => {
      const category = CATEGORIES.find((each) => each === tag);
      return category ? CATEGORY_LABELS[category][language] : tag;
    }),
  );

export function ExperienceCell({ worker }: Pick<StaffApplication, 'worker'>) {
  const { t, language } = useLanguage();
  const { venueCount, isTrained, isRegular, experienceTags } = worker;
  return (
    <TwoLines
      under={dotted(
        venueCount > 0 && t(TEXT.here(venueCount)),
        isTrained && t(TEXT.trained),
        describeTags(experienceTags, language),
      )}
    >
      {describeReliability(worker, language)}{' '}
      {isRegular && <Tag tone="good">{t(TEXT.regular)}</Tag>}
    </TwoLines>
  );
}
