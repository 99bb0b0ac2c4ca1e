import { useRates } from '../../data/rates.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { Flags } from './flags.tsx';
import { MinimumWages } from './minimum-wages.tsx';
import { TaxTables } from './tax-tables.tsx';

export function LawPage() {
  const { t } = useLanguage();
  return (
    <Page title={t(PAGES.law)}>
      <Flags />
      <QueryView query={useRates()}>
        {({ minimumWages, taxTables }) => (
          <>
            <TaxTables tables={taxTables} />
            <MinimumWages wages={minimumWages} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
