import { Group, Text } from '@mantine/core';
import type { PrivateReport } from '@single-shift/api-client';
import { fullName } from '@single-shift/rules';
import { fieldName, formatInstant, REPORT_KIND_LABELS } from '@single-shift/words';
import { useState } from 'react';
import { PhoneLink } from '../../components/phone-link.tsx';
import { PostingCell } from '../../components/posting-cell.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { markHandled, useReports, useReportText } from '../../data/reports.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { FilterChips } from '../../ui/filters.tsx';
import { ConfirmDialog } from '../../ui/form-dialog.tsx';
import { Page, Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { QueryView } from '../../ui/query-view.tsx';

const TEXT = {
  open: { ja: '未対応', en: 'Open' },
  handled: { ja: '対応済み', en: 'Dealt with' },
  read: { ja: '読む', en: 'Read' },
  markHandled: { ja: '対応済みにする', en: 'Mark as dealt with' },
  who: {
    ja: '管理者だけが読めます。閲覧は操作履歴に残ります。',
    en: 'Only admins can read these, and each reading is audited.',
  },
  none: { ja: '相談はありません。', en: 'No reports here.' },
};

const ReportText = ({ id }: { id: string }) => (
  <QueryView query={useReportText(id)}>
    {({ body }) => <Text style={{ whiteSpace: 'pre-line' }}>{body}</Text>}
  </QueryView>
);

export function ReportsPage() {
  const { t, language } = useLanguage();
  const [show, setShow] = useState<'open' | 'handled'>('open');
  const read = ({ id, handled, application }: PrivateReport) => (
    <Group>
      <ConfirmDialog
        label={t(TEXT.read)}
        title={fullName(application.worker)}
        action={t(handled ? COMMON.close : TEXT.markHandled)}
        run={async () => handled || markHandled(id)}
      >
        <ReportText id={id} />
      </ConfirmDialog>
    </Group>
  );
  return (
    <Page title={t(PAGES.reports)} above={t(TEXT.who)}>
      <FilterChips
        options={['open', 'handled']}
        labelOf={(each) => t(TEXT[each])}
        value={show}
        onChange={setShow}
      />
      <Section>
        <PagedTable
          list={useReports(show === 'handled')}
          empty={t(TEXT.none)}
          keyOf={({ id }) => id}
          columns={[
            {
              header: t(COMMON.worker),
              cell: ({ application }) => <WorkerCell worker={application.worker} />,
            },
            {
              header: fieldName('kind', language),
              cell: ({ kind, createdAt }) => (
                <TwoLines under={formatInstant(createdAt, language)}>
                  {t(REPORT_KIND_LABELS[kind])}
                </TwoLines>
              ),
            },
            {
              header: t(COMMON.shift),
              cell: ({ application }) => <PostingCell posting={application.posting} />,
            },
            {
              header: t(COMMON.phone),
              cell: ({ application }) => <PhoneLink phone={application.worker.phone} />,
            },
            { header: t(COMMON.actions), kind: 'actions', cell: read },
          ]}
        />
      </Section>
    </Page>
  );
}
