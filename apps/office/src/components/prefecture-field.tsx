import { PREFECTURES } from '@single-shift/rules';
import { prefectureName } from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { SelectField } from '../ui/inputs.tsx';

export function PrefectureField({ blank }: { blank?: string }) {
  const { language } = useLanguage();
  return (
    <SelectField
      name="prefecture"
      blank={blank}
      options={PREFECTURES}
      labelOf={(code) => prefectureName(code, language)}
    />
  );
}
