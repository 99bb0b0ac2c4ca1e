import { Button, Code, Image, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { codeForm } from '@single-shift/rules';
import { DownloadIcon } from 'lucide-react';
import { FormProvider } from 'react-hook-form';
import { renderSVG } from 'uqr';
import { confirmSetup, type StartedSetup } from '../data/session.ts';
import { useLanguage } from '../i18n/language.ts';
import { NumberField } from '../ui/inputs.tsx';
import { ErrorNote } from '../ui/query-view.tsx';
import { useSchemaForm } from '../ui/use-schema-form.ts';

const TEXT = {
  scan: { ja: '1. 認証アプリで読み取る', en: '1. Scan with an authenticator app' },
  apps: {
    ja: 'スマートフォンの Google Authenticator や Microsoft Authenticator などが使えます。読み取れないときは、下のキーを入力してください。',
    en: 'Use one on your phone, such as Google Authenticator or Microsoft Authenticator. If you cannot scan, type in the key below.',
  },
  qr: { ja: '認証アプリ用のQRコード', en: 'QR code for an authenticator app' },
  keep: { ja: '2. リカバリーコードを保管する', en: '2. Keep your recovery codes' },
  why: {
    ja: 'スマートフォンをなくしたとき、それぞれ1回だけコードの代わりに使えます。表示されるのは今回だけです。',
    en: 'If you lose the phone, each stands in for a code once. They are shown only now.',
  },
  download: { ja: 'ファイルに保存', en: 'Save as a file' },
  enter: { ja: '3. アプリに出た6桁を入力する', en: '3. Enter the 6 digits that the app shows' },
  finish: { ja: '設定を完了する', en: 'Finish setup' },
  cancel: { ja: 'やめる', en: 'Cancel' },
};

const dataUrl = (type: string, text: string) => `data:${type},${encodeURIComponent(text)}`;

export function AuthenticatorSetup({
  setup,
  onClose,
}: {
  setup: StartedSetup;
  onClose: () => void;
}) {
  const { t } = useLanguage();
  const { form, write, formError, submit } = useSchemaForm({
    schema: codeForm,
    defaults: { code: '' },
    send: ({ code }) => confirmSetup(setup, code),
    onDone: onClose,
  });
  const recoveryCodes = setup.recoveryCodes.join('\n');
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }} spacing="xl" maw={720}>
      <Stack gap="xs">
        <Title order={3} size="h5">
          {t(TEXT.scan)}
        </Title>
        <Text size="sm">{t(TEXT.apps)}</Text>
        <Image
          src={dataUrl('image/svg+xml', renderSVG(setup.uri, { border: 4 }))}
          alt={t(TEXT.qr)}
          w={220}
          mx="auto"
        />
        <Code ta="center" p="xs">
          {setup.secret.replaceAll(/(.{4})\B/g, '$1 ')}
        </Code>
      </Stack>
      <FormProvider {...form}>
        <Stack component="form" gap="xs" onSubmit={submit}>
          <Title order={3} size="h5">
            {t(TEXT.keep)}
          </Title>
          <Text size="sm">{t(TEXT.why)}</Text>
          <Code block ta="center">
            {recoveryCodes}
          </Code>
          <Button
            component="a"
            variant="default"
            href={dataUrl('text/plain', `${recoveryCodes}\n`)}
            download="single-shift-recovery-codes.txt"
            leftSection={<DownloadIcon size={16} />}
          >
            {t(TEXT.download)}
          </Button>
          <Title order={3} size="h5" mt="md">
            {t(TEXT.enter)}
          </Title>
          <NumberField name="code" autoComplete="one-time-code" />
          <ErrorNote error={formError} />
          <Button type="submit" loading={write.isPending}>
            {t(TEXT.finish)}
          </Button>
          <Button variant="subtle" onClick={onClose}>
            {t(TEXT.cancel)}
          </Button>
        </Stack>
      </FormProvider>
    </SimpleGrid>
  );
}
