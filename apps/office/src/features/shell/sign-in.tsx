import { Button, Center, Paper, Stack, Text, Title } from '@mantine/core';
import { signInForm } from '@single-shift/rules';
import { FormProvider } from 'react-hook-form';
import { signIn } from '../../data/session.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextField } from '../../ui/inputs.tsx';
import { ErrorNote } from '../../ui/query-view.tsx';
import { useSchemaForm } from '../../ui/use-schema-form.ts';
import { LanguageButton } from './language-button.tsx';

const TEXT = {
  office: { ja: '事務局', en: 'Back office' },
  signIn: { ja: 'ログイン', en: 'Sign in' },
};

export function SignIn() {
  const { t } = useLanguage();
  const { form, write, submit } = useSchemaForm({
    schema: signInForm,
    defaults: { email: '', password: '' },
    send: signIn,
  });
  return (
    <Center
      component="main"
      pos="fixed"
      inset={0}
      p="md"
      bg="var(--sidebar)"
      style={{ zIndex: 1000 }}
    >
      <Paper component="form" noValidate onSubmit={submit} p="xl" w={400}>
        <FormProvider {...form}>
          <Stack>
            <div>
              <Title order={1}>Single Shift</Title>
              <Text c="dimmed">{t(TEXT.office)}</Text>
            </div>
            <TextField name="email" size="md" inputMode="email" autoComplete="username" />
            <TextField name="password" size="md" type="password" autoComplete="current-password" />
            <ErrorNote error={write.error} />
            <Button type="submit" size="md" loading={write.isPending}>
              {t(TEXT.signIn)}
            </Button>
            <LanguageButton />
          </Stack>
        </FormProvider>
      </Paper>
    </Center>
  );
}
