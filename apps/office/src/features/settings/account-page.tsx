import { Group, Text } from '@mantine/core';
import { passwordChangeForm, staffSignInForm } from '@single-shift/rules';
import { fieldName } from '@single-shift/words';
import { use, useState } from 'react';
import { AuthenticatorSetup } from '../../components/authenticator-setup.tsx';
import { CodeField } from '../../components/code-field.tsx';
import { changePassword, StaffContext, type StartedSetup, startSetup } from '../../data/session.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { announce } from '../../ui/action-button.tsx';
import { FormDialog } from '../../ui/form-dialog.tsx';
import { TextField } from '../../ui/inputs.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { TWO_STEP, TwoStepTag } from './two-step-tag.tsx';

const TEXT = {
  change: { ja: 'パスワードを変更', en: 'Change password' },
  changeNote: {
    ja: '管理者から受け取ったパスワードは、自分だけが知るものに変えてください。変更すると、ほかの端末はログアウトされます。',
    en: 'If an admin gave you your password, change it to one that only you know. Your other devices are then signed out.',
  },
  setUp: { ja: '設定する', en: 'Set up' },
  again: { ja: '設定し直す', en: 'Set up again' },
  next: { ja: '次へ', en: 'Continue' },
  codesLeft: (count: number) => ({
    ja: `リカバリーコードは残り${count}個です。機種変更のときや新しいコードが必要なときは、設定し直してください。`,
    en: `Recovery codes left: ${count}. Set it up again for a new phone or new codes.`,
  }),
};

const proofForm = staffSignInForm.omit({ email: true });

const CurrentPassword = () => (
  <TextField name="password" type="password" autoComplete="current-password" data-autofocus />
);

function TwoStepSection({ email, codesLeft }: { email: string; codesLeft: number | null }) {
  const { t } = useLanguage();
  const [setup, setSetup] = useState<StartedSetup>();
  const isOn = codesLeft !== null;
  const start = (
    <FormDialog
      label={t(isOn ? TEXT.again : TEXT.setUp)}
      action={t(TEXT.next)}
      schema={proofForm}
      defaults={{}}
      send={(proof) => startSetup({ email, ...proof }).then(setSetup)}
    >
      <CurrentPassword />
      {isOn && <CodeField />}
    </FormDialog>
  );
  return (
    <Section title={t(TWO_STEP)} actions={!setup && start}>
      {setup ? (
        <AuthenticatorSetup setup={setup} onClose={() => setSetup(undefined)} />
      ) : (
        <Group gap="xs">
          <TwoStepTag isOn={isOn} />
          {isOn && <Text size="sm">{t(TEXT.codesLeft(codesLeft))}</Text>}
        </Group>
      )}
    </Section>
  );
}

export function AccountPage() {
  const { t, language } = useLanguage();
  const staff = use(StaffContext);
  if (!staff?.email) return null;
  const change = (
    <FormDialog
      label={t(TEXT.change)}
      action={t(COMMON.save)}
      schema={passwordChangeForm}
      defaults={{}}
      send={changePassword}
      onDone={() => announce(t(COMMON.saved))}
    >
      <CurrentPassword />
      <TextField name="newPassword" type="password" autoComplete="new-password" />
    </FormDialog>
  );
  return (
    <Page title={t(PAGES.account)} above={staff.email}>
      <Section title={fieldName('password', language)} actions={change}>
        <Text size="sm">{t(TEXT.changeNote)}</Text>
      </Section>
      <TwoStepSection email={staff.email} codesLeft={staff.recoveryCodesLeft} />
    </Page>
  );
}
