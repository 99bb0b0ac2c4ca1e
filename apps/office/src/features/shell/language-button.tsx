import { Button, type ButtonProps } from '@mantine/core';
import { LanguagesIcon } from 'lucide-react';
import { switchLanguage, useLanguage } from '../../i18n/language.ts';

/** Names the other language, in that language. */
export function LanguageButton(button: ButtonProps) {
  const { t } = useLanguage();
  return (
    <Button
      variant="subtle"
      size="compact-sm"
      leftSection={<LanguagesIcon size={16} />}
      {...button}
      onClick={switchLanguage}
    >
      {t({ ja: 'English', en: '日本語' })}
    </Button>
  );
}
