import { Text } from '@mantine/core';
import { fieldName, formatDay } from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { PayoutTable } from '../../components/payout-table.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { usePayouts, useTaxWarnings } from '../../data/payouts.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const VIEWS = {
  waiting: {
    label: { ja: '未完了', en: 'Waiting' },
    empty: { ja: '対応の必要な支払はありません。', en: 'No payouts are waiting.' },
  },
  settled: {
    label: { ja: '完了', en: 'Settled' },
    empty: { ja: '完了した支払はまだありません。', en: 'Nothing has been settled yet.' },
  },
};

const TEXT = {
  warnings: { ja: '同じ雇用主で2か月を超えるワーカー', en: 'Nearing two months with one employer' },
  why: {
    ja: 'この日以降の勤務には丙欄を使えないため、振込の前に税額の入力が必要です。',
    en: 'From this day the daily table (丙) no longer applies, and payroll enters the tax before a transfer.',
  },
  from: { ja: '税額の入力が必要になる日', en: 'Tax is entered from' },
  last: { ja: '最後の勤務', en: 'Last worked' },
  none: { ja: '該当するワーカーはいません。', en: 'Nobody is close to it.' },
};

function TaxWarnings() {
  const { t, language } = useLanguage();
  return (
    <Section title={t(TEXT.warnings)}>
      <Text size="sm" c="dimmed">
        {t(TEXT.why)}
      </Text>
      <PagedTable
        list={useTaxWarnings()}
        empty={t(TEXT.none)}
        keyOf={(warning) => warning.worker.id + warning.employerName}
        columns={[
          { header: t(COMMON.worker), cell: ({ worker }) => <WorkerCell worker={worker} /> },
          { header: fieldName('employerName', language), cell: (warning) => warning.employerName },
          { header: t(TEXT.last), cell: (warning) => formatDay(warning.lastWorkedOn, language) },
          {
            header: t(TEXT.from),
            cell: (warning) => <b>{formatDay(warning.dailyTableEndsOn, language)}</b>,
          },
        ]}
      />
    </Section>
  );
}

export function PayoutsPage() {
  const { t } = useLanguage();
  const { show = 'waiting' } = useSearch({ from: '/payouts' });
  const navigate = useNavigate({ from: '/payouts' });
  return (
    <Page title={t(PAGES.payouts)}>
      <FilterChips
        options={['waiting', 'settled']}
        labelOf={(each) => t(VIEWS[each].label)}
        value={show}
        onChange={(each) => navigate({ search: { show: each } })}
      />
      <Section>
        <PayoutTable
          list={usePayouts({ settled: show === 'settled' })}
          empty={t(VIEWS[show].empty)}
        />
      </Section>
      {show === 'waiting' && <TaxWarnings />}
    </Page>
  );
}
