import type { StaffApplication } from '@single-shift/api-client';
import { CATEGORIES, type Language } from '@single-shift/rules';
import { CATEGORY_LABELS, dotted } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { TwoLines } from '../ui/page.tsx';

export const EXPERIENCE = { ja: '経験', en: 'Experience' };

const TEXT = {
  first: { ja: '初回', en: 'First shift' },
  worked: (count: number) => ({ ja: `${count}回`, en: `${count} worked` }),
  missed: (count: number) => ({ ja: `無断欠勤${count}回`, en: `${count} missed` }),
};

/** A tag is a category's key when the app wrote it, and free text from anywhere else. */
export const describeTags = (tags: string[], language: Language): string =>
  dotted(
    ...tags.map((tag) => {
      const category = CATEGORIES.find((each) => each === tag);
      return category ? CATEGORY_LABELS[category][language] : tag;
    }),
  );

export function ExperienceCell({
  worker: { completedCount, noShowCount, experienceTags },
}: Pick<StaffApplication, 'worker'>) {
  const { t, language } = useLanguage();
  return (
    <TwoLines under={describeTags(experienceTags, language)}>
      {dotted(
        t(completedCount > 0 ? TEXT.worked(completedCount) : TEXT.first),
        noShowCount > 0 && t(TEXT.missed(noShowCount)),
      )}
    </TwoLines>
  );
}
