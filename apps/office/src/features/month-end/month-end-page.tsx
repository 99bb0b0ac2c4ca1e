import { addMonths, type Day, dayOf, monthStartOf } from '@single-shift/rules';
import { formatYearAndMonth } from '@single-shift/words';
import { useSearch } from '@tanstack/react-router';
import { useNow } from '../../data/clock.ts';
import { useMonth } from '../../data/month-end.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ButtonLink } from '../../ui/links.tsx';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { BankFileSection } from './bank-file-section.tsx';
import { CloseSection } from './close-section.tsx';
import { LeftOvers } from './left-overs.tsx';
import { OriginatorDialog } from './originator-dialog.tsx';
import { SheetsSection } from './sheets-section.tsx';

const TEXT = {
  previous: { ja: '前の月', en: 'Previous month' },
  next: { ja: '次の月', en: 'Next month' },
};

const monthsFrom = (day: Day, count: number) => addMonths(monthStartOf(day), count).slice(0, 7);

export function MonthEndPage() {
  const { t, language } = useLanguage();
  const lastMonth = monthsFrom(dayOf(useNow()), -1);
  const { month = lastMonth } = useSearch({ from: '/month-end' });

  const actions = (
    <>
      <ButtonLink variant="subtle" to="/month-end" search={{ month: monthsFrom(month, -1) }}>
        {t(TEXT.previous)}
      </ButtonLink>
      <ButtonLink variant="subtle" to="/month-end" search={{ month: monthsFrom(month, 1) }}>
        {t(TEXT.next)}
      </ButtonLink>
      <OriginatorDialog />
    </>
  );
  return (
    <Page title={formatYearAndMonth(month, language)} above={t(PAGES.monthEnd)} actions={actions}>
      <QueryView query={useMonth(month)}>
        {(state) => (
          <>
            <CloseSection month={month} state={state} />
            {state.files.map((file) => (
              <BankFileSection key={file.id} file={file} />
            ))}
            <LeftOvers month={month} status={state.status} />
          </>
        )}
      </QueryView>
      <SheetsSection key={month} month={month} />
    </Page>
  );
}
