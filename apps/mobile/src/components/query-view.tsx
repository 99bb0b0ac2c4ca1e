import type { ReactNode } from 'react';
import { problemOf } from '../data/errors';
import { COMMON } from '../i18n/common';
import { useLanguage } from '../i18n/language';
import { Button } from '../ui/button';
import { TriangleAlertIcon, WifiOffIcon } from '../ui/icons';
import { Loading, Placeholder } from '../ui/placeholder';

const NOT_SAVED = {
  ja: 'この内容は端末に保存されていません。',
  en: 'This has not been saved on your phone.',
};

interface Waiting {
  error: unknown;
  isPaused: boolean;
  refetch: () => unknown;
}

/** Stands in for data that has not come: loading, offline or failed. */
export function NoDataYet({ query }: { query: Waiting }) {
  const { t } = useLanguage();
  if (query.isPaused)
    return (
      <Placeholder icon={WifiOffIcon} tone="notice" title={t(COMMON.connect)} body={t(NOT_SAVED)} />
    );
  if (!query.error) return <Loading />;
  return (
    <Placeholder
      icon={TriangleAlertIcon}
      tone="bad"
      title={problemOf(query.error)?.detail ?? t(COMMON.unreachable)}
    >
      <Button kind="secondary" label={t(COMMON.retry)} onPress={query.refetch} />
    </Placeholder>
  );
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: Waiting & { data: Data | undefined };
  children: (data: Data) => ReactNode;
}) {
  return query.data === undefined ? <NoDataYet query={query} /> : children(query.data);
}
