import { signUpForm } from '@single-shift/rules';
import { FormText, useSchemaForm } from '../../components/form';
import { LegalLinks } from '../../components/legal-links';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useSignUp } from '../../data/auth';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { UNAVAILABLE } from './text';

const TEXT = {
  title: { ja: 'アカウントを作る', en: 'Create an account' },
  agreement: {
    ja: '登録すると、利用規約とプライバシーポリシー、および労働条件などの通知を電子的に受け取ることに同意したものとします。',
    en: 'By signing up you agree to the terms and the privacy notice, and to receive notices, such as your working conditions, electronically.',
  },
  submit: { ja: '同意して登録する', en: 'Agree and sign up' },
};

export function SignUpScreen() {
  const { t } = useLanguage();
  const signUp = useSignUp();
  const { control, submitWith } = useSchemaForm(signUpForm, { email: '', password: '' });
  const footer = (
    <WriteButton
      label={t(TEXT.submit)}
      write={signUp}
      unreachable={UNAVAILABLE}
      onPress={submitWith(signUp.mutateAsync)}
    />
  );
  return (
    <Screen title={t(TEXT.title)} footer={footer}>
      <FormText control={control} name="email" inputMode="email" autoComplete="email" />
      <FormText
        control={control}
        name="password"
        secureTextEntry
        autoComplete="new-password"
        hint={t(COMMON.passwordHint)}
      />
      <Card>
        <Text quiet>{t(TEXT.agreement)}</Text>
        <LegalLinks />
      </Card>
    </Screen>
  );
}
