import '@mantine/charts/styles.css';
import { BarChart } from '@mantine/charts';
import { SimpleGrid } from '@mantine/core';
import type { Day } from '@single-shift/rules';
import { formatDay, formatNumber } from '@single-shift/words';
import { useDashboard } from '../../data/agency.ts';
import { PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page, Section } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';

const CHARTS = [
  { figure: 'fillPercent', ja: '充足率（%）', en: 'Fill rate (%)' },
  {
    figure: 'hoursToFill',
    ja: '満員になるまでの時間（中央値・時間）',
    en: 'Time to fill (median hours)',
  },
  { figure: 'noShows', ja: '無断欠勤（件）', en: 'No-shows' },
  {
    figure: 'hoursToPay',
    ja: '退勤から入金までの時間（中央値・時間）',
    en: 'Clock-out to pay (median hours)',
  },
] as const;

const BY_WEEK = {
  ja: 'シフトのあった週ごと（日曜はじまり）',
  en: 'By the week of the shift, from Sunday',
};

export function DashboardPage() {
  const { t, language } = useLanguage();
  const weekName = (day: Day) =>
    t({ ja: formatDay(day, 'ja').replace(/\(.\)/, ''), en: formatDay(day, 'en').slice(4) });
  return (
    <Page title={t(PAGES.dashboard)} above={t(BY_WEEK)}>
      <QueryView query={useDashboard()}>
        {({ weeks }) => (
          <SimpleGrid cols={{ base: 1, lg: 2 }}>
            {CHARTS.map((chart) => (
              <Section key={chart.figure} title={chart[language]}>
                <BarChart
                  h={220}
                  data={weeks.map((week) => ({ ...week, name: weekName(week.firstDay) }))}
                  dataKey="name"
                  series={[{ name: chart.figure, label: chart[language], color: 'indigo.5' }]}
                  yAxisProps={{ allowDecimals: false, width: 36 }}
                  barChartProps={{ margin: { top: 20 } }}
                  withBarValueLabel
                  valueFormatter={(value) => (Number.isFinite(value) ? formatNumber(value) : '')}
                />
              </Section>
            ))}
          </SimpleGrid>
        )}
      </QueryView>
    </Page>
  );
}
