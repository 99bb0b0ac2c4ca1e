import { resetForm } from '@single-shift/rules';
import { CallAgencyButton } from '../../components/agency-contact';
import { FormText, useSchemaForm } from '../../components/form';
import { QueryView } from '../../components/query-view';
import { Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useAgency } from '../../data/agency';
import { useRequestReset, useResetPassword } from '../../data/auth';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Callout } from '../../ui/callout';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

const TEXT = {
  code: { ja: '再設定コード', en: 'Reset code' },
  title: { ja: 'パスワードの再設定', en: 'Reset your password' },
  byPhone: (agency: string) => ({
    ja: `再設定コードは、${agency}がお電話でお伝えします。`,
    en: `Ask ${agency} for a reset code by phone.`,
  }),
  send: { ja: 'コードをメールで受け取る', en: 'Email me a code' },
  sent: {
    ja: '登録のあるアドレスであれば、コードを送りました。',
    en: 'If that address has an account, a code is on its way.',
  },
  newPassword: { ja: '新しいパスワード', en: 'New password' },
  submit: { ja: '再設定してログイン', en: 'Reset and sign in' },
};

export function ResetPasswordScreen() {
  const { t } = useLanguage();
  const agency = useAgency();
  const [request, reset] = [useRequestReset(), useResetPassword()];
  const { control, submitWith, trigger, getValues } = useSchemaForm(resetForm, {
    email: '',
    code: '',
    password: '',
  });

  async function askByMail(): Promise<void> {
    if (await trigger('email')) request.mutate(getValues('email'));
  }
  return (
    <Screen
      title={t(TEXT.title)}
      footer={
        <WriteButton label={t(TEXT.submit)} write={reset} onPress={submitWith(reset.mutateAsync)} />
      }
    >
      <FormText control={control} name="email" inputMode="email" autoComplete="email" />
      <QueryView query={agency}>
        {({ resetByMail, name }) =>
          resetByMail ? (
            <WriteButton
              kind="secondary"
              label={t(TEXT.send)}
              write={request}
              onPress={askByMail}
            />
          ) : (
            <Card>
              <Text>{t(TEXT.byPhone(name))}</Text>
              <CallAgencyButton />
            </Card>
          )
        }
      </QueryView>
      {request.isSuccess && <Callout tone="good" text={t(TEXT.sent)} />}
      <FormText
        control={control}
        name="code"
        label={t(TEXT.code)}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormText
        control={control}
        name="password"
        label={t(TEXT.newPassword)}
        secureTextEntry
        autoComplete="new-password"
        hint={t(COMMON.passwordHint)}
      />
    </Screen>
  );
}
