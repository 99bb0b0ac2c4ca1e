import { Button, Flex, Paper, Stack, Text, Title } from '@mantine/core';
import { staffSignInForm } from '@single-shift/rules';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { AuthenticatorSetup } from '../../components/authenticator-setup.tsx';
import { CodeField } from '../../components/code-field.tsx';
import { signIn, type StartedSetup } from '../../data/session.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextField } from '../../ui/inputs.tsx';
import { ErrorNote } from '../../ui/query-view.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { LanguageButton } from './language-button.tsx';

const TEXT = {
  office: { ja: '事務局', en: 'Back office' },
  signIn: { ja: 'ログイン', en: 'Sign in' },
  setUp: { ja: '2段階認証を設定してください', en: 'Set up two-step sign-in' },
  why: {
    ja: '事務局では本人確認書類と給与を扱うため、ログインにはスマートフォンのコードも必要です。',
    en: 'The office holds ID photos and wages, so signing in also takes a code from your phone.',
  },
};

function SignInForm({ onSetup }: { onSetup: (setup: StartedSetup) => void }) {
  const { t } = useLanguage();
  const [needsCode, setNeedsCode] = useState(false);
  const { form, write, formError, submit } = useSchemaForm({
    schema: staffSignInForm,
    defaults: { email: '', password: '' },
    send: signIn,
    onDone(next) {
      if (next === 'code') setNeedsCode(true);
      else if (next) onSetup(next);
    },
  });
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        <Stack>
          <TextField name="email" size="md" inputMode="email" autoComplete="username" />
          <TextField name="password" size="md" type="password" autoComplete="current-password" />
          {needsCode && <CodeField size="md" autoFocus />}
          <ErrorNote error={formError} />
          <Button type="submit" size="md" loading={write.isPending}>
            {t(TEXT.signIn)}
          </Button>
        </Stack>
      </form>
    </FormProvider>
  );
}

export function SignIn() {
  const { t } = useLanguage();
  const [setup, setSetup] = useState<StartedSetup>();
  return (
    <Flex
      component="main"
      pos="fixed"
      inset={0}
      p="md"
      bg="var(--sidebar)"
      style={{ zIndex: 1000, overflowY: 'auto' }}
    >
      <Paper m="auto" p={{ base: 'lg', sm: 'xl' }} w={setup ? 780 : 400} maw="100%">
        <Stack>
          <div>
            <Title order={1}>Single Shift</Title>
            <Text c="dimmed">{t(TEXT.office)}</Text>
          </div>
          {setup ? (
            <>
              <div>
                <Title order={2}>{t(TEXT.setUp)}</Title>
                <Text size="sm">{t(TEXT.why)}</Text>
              </div>
              <AuthenticatorSetup setup={setup} onClose={() => setSetup(undefined)} />
            </>
          ) : (
            <SignInForm onSetup={setSetup} />
          )}
          <LanguageButton />
        </Stack>
      </Paper>
    </Flex>
  );
}
