import {
  CATEGORIES,
  GENDERS,
  type profileForm,
  STUDENT_TYPES,
  WORK_STATUSES,
} from '@single-shift/rules';
import {
  CATEGORY_LABELS,
  GENDER_LABELS,
  STUDENT_TYPE_LABELS,
  WORK_STATUS_LABELS,
} from '@single-shift/words';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';
import { FormChoice, FormText } from '../../components/form';
import { useLanguage } from '../../i18n/language';
import { AnyOf } from '../../ui/choices';
import { Column, Row } from '../../ui/layout';

const TEXT = {
  kanaHint: {
    ja: '例: サトウ ハナコ（ひらがなでも入力できます）',
    en: 'For example: サトウ ハナコ. Hiragana works too.',
  },
  birthHint: {
    ja: '例: 1995年5月20日なら 19950520',
    en: 'Year, month, day: 19950520 is 20 May 1995.',
  },
  phoneHint: { ja: '当日の連絡に使います。', en: 'For reaching you on the day.' },
  gender: { ja: '性別（任意）', en: 'Gender (optional)' },
  unsaid: { ja: '回答しない', en: 'Prefer not to say' },
  experience: { ja: '経験のある仕事（任意）', en: 'Work experience (optional)' },
};

export function ProfileFields({
  control,
}: {
  control: Control<z.input<typeof profileForm>, unknown, unknown>;
}) {
  const { t } = useLanguage();
  const { field: experience } = useController({ control, name: 'experienceTags' });
  return (
    <Column gap="lg">
      <Row style={{ alignItems: 'flex-start' }}>
        <Column fill>
          <FormText
            control={control}
            name="familyName"
            autoComplete="family-name"
            autoCapitalize="words"
          />
        </Column>
        <Column fill>
          <FormText
            control={control}
            name="givenName"
            autoComplete="given-name"
            autoCapitalize="words"
          />
        </Column>
      </Row>
      <FormText control={control} name="kana" hint={t(TEXT.kanaHint)} />
      <FormText control={control} name="birthDate" inputMode="numeric" hint={t(TEXT.birthHint)} />
      <FormText
        control={control}
        name="phone"
        inputMode="tel"
        autoComplete="tel"
        hint={t(TEXT.phoneHint)}
      />
      <FormChoice
        control={control}
        name="studentType"
        options={STUDENT_TYPES}
        labelOf={(type) => t(STUDENT_TYPE_LABELS[type])}
      />
      <FormChoice
        control={control}
        name="workStatus"
        options={WORK_STATUSES}
        labelOf={(status) => t(WORK_STATUS_LABELS[status])}
      />
      <FormChoice
        control={control}
        name="gender"
        label={t(TEXT.gender)}
        options={[...GENDERS, null]}
        labelOf={(gender) => t(gender ? GENDER_LABELS[gender] : TEXT.unsaid)}
      />
      <AnyOf
        label={t(TEXT.experience)}
        options={CATEGORIES}
        labelOf={(category) => t(CATEGORY_LABELS[category])}
        values={experience.value}
        onChange={experience.onChange}
      />
    </Column>
  );
}
