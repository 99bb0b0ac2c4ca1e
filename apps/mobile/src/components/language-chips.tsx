import { LANGUAGES } from '@single-shift/rules';
import { chooseLanguage, useLanguage } from '../i18n/language';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';

/** Each in its own tongue, for someone who cannot read the other. */
const NAMES = { ja: '日本語', en: 'English' };

export function LanguageChips() {
  const { language } = useLanguage();
  return (
    <Row wrap role="radiogroup" aria-label="言語 Language">
      {LANGUAGES.map((each) => (
        <Chip
          key={each}
          role="radio"
          label={NAMES[each]}
          selected={each === language}
          onPress={() => chooseLanguage(each)}
        />
      ))}
    </Row>
  );
}
