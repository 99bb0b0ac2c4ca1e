import { Button, Center, Loader, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { problemOf } from '../data/api.ts';
import { COMMON } from '../i18n/common.ts';
import { useLanguage } from '../i18n/language.ts';
import { Callout } from './tag.tsx';

const LOADING = { ja: '読み込み中', en: 'Loading' };

export function useErrorText(): (error: unknown) => string {
  const { t } = useLanguage();
  return (error) => problemOf(error)?.detail ?? t(COMMON.unreachable);
}

export function ErrorNote({ error }: { error: unknown }) {
  const errorText = useErrorText();
  return error ? <Callout tone="bad">{errorText(error)}</Callout> : null;
}

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Data that could not be refreshed is still shown, under a note that says so. */
export function QueryView<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const { t } = useLanguage();
  return (
    <>
      {Boolean(error) && (
        <Stack gap="xs" align="flex-start">
          <ErrorNote error={error} />
          <Button variant="default" onClick={() => refetch()}>
            {t(COMMON.retry)}
          </Button>
        </Stack>
      )}
      {data !== undefined && children(data)}
      {data === undefined && !error && (
        <Center p="xl">
          <Loader role="status" aria-label={t(LOADING)} />
        </Center>
      )}
    </>
  );
}
