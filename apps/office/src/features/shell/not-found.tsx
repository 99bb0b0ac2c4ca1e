import { describeFault } from '@single-shift/words';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { Page } from '../../ui/page.tsx';

export function NotFound() {
  const { t, language } = useLanguage();
  return (
    <Page title={describeFault({ code: 'not_found' }, language)}>
      <TextLink to="/">{t(PAGES.today)}</TextLink>
    </Page>
  );
}
