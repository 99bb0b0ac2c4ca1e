import { signInForm } from '@single-shift/rules';
import { router } from 'expo-router';
import { FormText, useSchemaForm } from '../../components/form';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useSignIn } from '../../data/auth';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { SIGN_IN, UNAVAILABLE } from './text';

const FORGOT = { ja: 'パスワードを忘れた方', en: 'Forgot your password?' };

export function SignInScreen() {
  const { t } = useLanguage();
  const signIn = useSignIn();
  const { control, submitWith } = useSchemaForm(signInForm, { email: '', password: '' });
  const submit = submitWith(signIn.mutateAsync);
  return (
    <Screen
      title={t(SIGN_IN)}
      footer={
        <WriteButton label={t(SIGN_IN)} write={signIn} unreachable={UNAVAILABLE} onPress={submit} />
      }
    >
      <FormText control={control} name="email" inputMode="email" autoComplete="email" />
      <FormText
        control={control}
        name="password"
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      <Button kind="link" label={t(FORGOT)} onPress={() => router.push('/reset-password')} />
    </Screen>
  );
}
