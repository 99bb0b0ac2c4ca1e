import { passwordChangeForm } from '@single-shift/rules';
import { FormText, useSchemaForm } from '../../components/form';
import { goBack, Screen } from '../../components/screen';
import { WriteButton } from '../../components/write-button';
import { useChangePassword } from '../../data/account';
import { COMMON } from '../../i18n/common';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/button';
import { CircleCheckIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { CHANGE_PASSWORD } from './text';

const TEXT = {
  current: { ja: '今のパスワード', en: 'Current password' },
  changed: { ja: 'パスワードを変更しました', en: 'Your password is changed' },
  others: {
    ja: 'ほかの端末からはログアウトしました。',
    en: 'Every other phone has been signed out.',
  },
};

export function PasswordScreen() {
  const { t } = useLanguage();
  const change = useChangePassword();
  const { control, submitWith } = useSchemaForm(passwordChangeForm, {
    password: '',
    newPassword: '',
  });
  if (change.isSuccess) {
    return (
      <Screen
        title={t(CHANGE_PASSWORD)}
        footer={<Button label={t(COMMON.done)} onPress={goBack} />}
      >
        <Placeholder
          tone="good"
          icon={CircleCheckIcon}
          title={t(TEXT.changed)}
          body={t(TEXT.others)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t(CHANGE_PASSWORD)}
      footer={
        <WriteButton
          label={t(COMMON.save)}
          write={change}
          onPress={submitWith(change.mutateAsync)}
        />
      }
    >
      <FormText
        control={control}
        name="password"
        label={t(TEXT.current)}
        secureTextEntry
        autoComplete="current-password"
      />
      <FormText
        control={control}
        name="newPassword"
        hint={t(COMMON.passwordHint)}
        secureTextEntry
        autoComplete="new-password"
      />
    </Screen>
  );
}
