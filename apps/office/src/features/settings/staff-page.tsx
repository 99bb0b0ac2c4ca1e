import { Group, Text } from '@mantine/core';
import type { Staff } from '@single-shift/api-client';
import {
  STAFF_ROLES,
  staffAccountForm,
  staffPasswordForm,
  staffRoleForm,
} from '@single-shift/rules';
import { fieldName, STAFF_ROLE_LABELS } from '@single-shift/words';
import {
  addStaff,
  changeRole,
  disableStaff,
  enableStaff,
  resetAuthenticator,
  setPassword,
  useStaffAccounts,
} from '../../data/staff.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { ConfirmDialog, FormDialog } from '../../ui/form-dialog.tsx';
import { SelectField, TextField } from '../../ui/inputs.tsx';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';
import { TWO_STEP, TwoStepTag } from './two-step-tag.tsx';

const TEXT = {
  add: { ja: 'スタッフを追加', en: 'Add staff' },
  token: { ja: 'APIトークン', en: 'API token' },
  active: { ja: '有効', en: 'Active' },
  disabled: { ja: '無効', en: 'Disabled' },
  role: { ja: '権限を変更', en: 'Change role' },
  password: { ja: 'パスワードを設定', en: 'Set password' },
  reset: { ja: '2段階認証をリセット', en: 'Reset two-step' },
  resetNote: {
    ja: '依頼が本人からであることを、対面か折り返しの電話で確かめてください。本人はログアウトされ、次のログインで認証アプリを設定し直します。',
    en: 'Make sure that they asked for this, in person or by calling them back. They are signed out, and set up an authenticator app at their next sign-in.',
  },
  disable: { ja: '無効にする', en: 'Disable' },
  disableNote: {
    ja: 'すぐにログアウトされます。APIトークンは元に戻せません。',
    en: 'They are signed out at once. An API token cannot be brought back.',
  },
  enable: { ja: '有効にする', en: 'Enable' },
  none: { ja: 'スタッフはいません。', en: 'No staff yet.' },
};

function RoleField() {
  const { t } = useLanguage();
  return (
    <SelectField name="role" options={STAFF_ROLES} labelOf={(role) => t(STAFF_ROLE_LABELS[role])} />
  );
}

const PasswordField = () => (
  <TextField name="password" type="password" autoComplete="new-password" />
);

function StaffActions({ staff }: { staff: Staff }) {
  const { id, name, role, email, disabled, recoveryCodesLeft } = staff;
  const { t } = useLanguage();
  const dialog = { title: name, action: t(COMMON.save) };
  if (disabled) {
    return (
      <Group>
        {email && (
          <ActionButton variant="default" run={() => enableStaff(id)}>
            {t(TEXT.enable)}
          </ActionButton>
        )}
      </Group>
    );
  }
  return (
    <Group gap={6}>
      {recoveryCodesLeft !== null && (
        <ConfirmDialog label={t(TEXT.reset)} title={name} run={() => resetAuthenticator(id)}>
          <Text>{t(TEXT.resetNote)}</Text>
        </ConfirmDialog>
      )}
      {email && (
        <FormDialog
          {...dialog}
          label={t(TEXT.password)}
          schema={staffPasswordForm}
          defaults={{}}
          send={(values) => setPassword(id, values)}
        >
          <PasswordField />
        </FormDialog>
      )}
      <FormDialog
        {...dialog}
        label={t(TEXT.role)}
        schema={staffRoleForm}
        defaults={{ role }}
        send={(values) => changeRole(id, values)}
      >
        <RoleField />
      </FormDialog>
      <ConfirmDialog label={t(TEXT.disable)} title={name} run={() => disableStaff(id)}>
        <Text>{t(TEXT.disableNote)}</Text>
      </ConfirmDialog>
    </Group>
  );
}

export function StaffPage() {
  const { t, language } = useLanguage();
  const add = (
    <FormDialog
      label={t(TEXT.add)}
      action={t(COMMON.save)}
      button={{}}
      schema={staffAccountForm}
      defaults={{ role: 'coordinator' }}
      send={addStaff}
    >
      <TextField name="name" data-autofocus />
      <TextField name="email" inputMode="email" />
      <PasswordField />
      <RoleField />
    </FormDialog>
  );
  return (
    <Page title={t(PAGES.staff)} actions={add}>
      <Section>
        <PagedTable
          list={useStaffAccounts()}
          empty={t(TEXT.none)}
          keyOf={(staff) => staff.id}
          columns={[
            {
              header: fieldName('name', language),
              cell: ({ name, email }) => (
                <TwoLines under={email ?? t(TEXT.token)}>
                  <b>{name}</b>
                </TwoLines>
              ),
            },
            {
              header: fieldName('role', language),
              cell: ({ role }) => <Tag tone="plain">{t(STAFF_ROLE_LABELS[role])}</Tag>,
            },
            {
              header: t(COMMON.status),
              cell: ({ disabled }) => (
                <Tag tone={disabled ? 'plain' : 'good'}>
                  {t(disabled ? TEXT.disabled : TEXT.active)}
                </Tag>
              ),
            },
            {
              header: t(TWO_STEP),
              cell: ({ email, recoveryCodesLeft }) =>
                email && <TwoStepTag isOn={recoveryCodesLeft !== null} />,
            },
            {
              header: t(COMMON.actions),
              kind: 'actions',
              cell: (staff) => <StaffActions staff={staff} />,
            },
          ]}
        />
      </Section>
    </Page>
  );
}
