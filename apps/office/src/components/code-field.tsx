import type { TextInputProps } from '@mantine/core';
import { useLanguage } from '../i18n/language.ts';
import { TextField } from '../ui/inputs.tsx';

const WHICH = {
  ja: '認証アプリの6桁か、リカバリーコード。どちらもなければ、管理者がリセットできます。',
  en: 'The 6 digits in your authenticator app, or a recovery code. With neither, ask an admin for a reset.',
};

export function CodeField(input: Pick<TextInputProps, 'size' | 'autoFocus'>) {
  const { t } = useLanguage();
  return <TextField name="code" autoComplete="one-time-code" description={t(WHICH)} {...input} />;
}
