import { Button } from '@mantine/core';
import { describeFault } from '@single-shift/words';
import { useRouter } from '@tanstack/react-router';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { Page } from '../../ui/page.tsx';
import { Callout } from '../../ui/tag.tsx';

const TEXT = {
  failed: { ja: 'ページを開けませんでした', en: 'This page could not be opened' },
  advice: {
    ja: '接続を確認して、もう一度お試しください。',
    en: 'Check your connection, and try again.',
  },
};

function DeadEnd({ code }: { code: 'not_found' | 'forbidden' }) {
  const { t, language } = useLanguage();
  return (
    <Page title={describeFault({ code }, language)}>
      <TextLink to="/">{t(PAGES.today)}</TextLink>
    </Page>
  );
}

export const NotFound = () => <DeadEnd code="not_found" />;

export const Forbidden = () => <DeadEnd code="forbidden" />;

export function PageFailure() {
  const { t } = useLanguage();
  const router = useRouter();
  return (
    <Page title={t(TEXT.failed)}>
      <Callout tone="bad">{t(TEXT.advice)}</Callout>
      <Button variant="default" w="fit-content" onClick={() => router.invalidate()}>
        {t(COMMON.retry)}
      </Button>
    </Page>
  );
}
