import { CATEGORIES } from '@single-shift/rules';
import { CATEGORY_LABELS } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { SelectField } from '../ui/inputs.tsx';

export function CategoryField({ blank }: { blank?: string }) {
  const { t } = useLanguage();
  return (
    <SelectField
      name="category"
      blank={blank}
      options={CATEGORIES}
      labelOf={(category) => t(CATEGORY_LABELS[category])}
    />
  );
}
