import { Group } from '@mantine/core';
import { dotted, formatInstant } from '@single-shift/words';
import { PhoneLink } from '../../components/phone-link.tsx';
import { PostingCell } from '../../components/posting-cell.tsx';
import { DayNoticeTag } from '../../components/status-tags.tsx';
import { WorkerCell } from '../../components/worker-cell.tsx';
import { markNoticeSeen, useDayNotices } from '../../data/applications.ts';
import { useMay } from '../../data/session.ts';
import { COMMON } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { Section, TwoLines } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';

const TEXT = {
  title: { ja: '遅刻・欠勤の連絡', en: 'Late and absence notices' },
  notice: { ja: '連絡', en: 'Notice' },

  none: { ja: '新しい連絡はありません。', en: 'No new notices.' },
  seen: { ja: '確認した', en: 'Seen' },
};

export function DayNotices() {
  const { t, language } = useLanguage();
  const may = useMay();
  return (
    <Section title={t(TEXT.title)}>
      <PagedTable
        list={useDayNotices()}
        empty={t(TEXT.none)}
        keyOf={(notice) => notice.id}
        columns={[
          {
            header: t(COMMON.worker),
            cell: ({ application }) => <WorkerCell worker={application.worker} />,
          },
          {
            header: t(TEXT.notice),
            cell: (notice) => (
              <TwoLines under={dotted(formatInstant(notice.createdAt, language), notice.message)}>
                <DayNoticeTag notice={notice} />
              </TwoLines>
            ),
          },
          {
            header: t(COMMON.shift),
            cell: ({ application }) => <PostingCell posting={application.posting} />,
          },
          {
            header: t(COMMON.phone),
            cell: ({ application: { worker } }) => <PhoneLink phone={worker.phone} />,
          },
          may('coordinator') && {
            header: t(COMMON.actions),
            kind: 'actions',
            cell: ({ id }) => (
              <Group>
                <ActionButton run={() => markNoticeSeen(id)}>{t(TEXT.seen)}</ActionButton>
              </Group>
            ),
          },
        ]}
      />
    </Section>
  );
}
