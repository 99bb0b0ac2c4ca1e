import { TextInput } from '@mantine/core';
import { dayOf } from '@single-shift/rules';
import { fieldName } from '@single-shift/words';
import { useNavigate, useSearch } from '@tanstack/react-router';
import { PostingCell } from '../../components/posting-cell.tsx';
import { PostingTable } from '../../components/posting-table.tsx';
import { useApplications } from '../../data/applications.ts';
import { useNow } from '../../data/clock.ts';
import { usePostings } from '../../data/postings.ts';
import { COMMON, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { Page, Section } from '../../ui/page.tsx';
import { PagedTable } from '../../ui/paged-table.tsx';
import { Tag } from '../../ui/tag.tsx';
import { Disputes } from './disputes.tsx';

const TEXT = {
  toApprove: { ja: '承認待ち', en: 'To approve' },
  count: (count: number) => ({ ja: `${count}名が承認待ち`, en: `${count} to approve` }),
  allApproved: {
    ja: '終わったシフトは、すべて承認済みです。',
    en: 'Every finished shift has been approved.',
  },
  byDay: { ja: '日付から開く', en: 'By day' },
  noShifts: { ja: 'この日のシフトはありません。', en: 'There are no shifts on this day.' },
};

export function AttendancePage() {
  const { t, language } = useLanguage();
  const now = useNow();
  const { date = dayOf(now) } = useSearch({ from: '/attendance' });
  const navigate = useNavigate({ from: '/attendance' });
  const { query, items: bookings } = useApplications({
    status: 'confirmed',
    ended: true,
    limit: 100,
  });
  const byPosting = Map.groupBy(bookings, (booking) => booking.postingId);
  const postings = [...new Map(bookings.map(({ posting }) => [posting.id, posting])).values()];

  const dayPicker = (
    <TextInput
      type="date"
      aria-label={fieldName('date', language)}
      defaultValue={date}
      onChange={({ target }) =>
        navigate({ search: { date: target.value || undefined }, replace: true })
      }
    />
  );
  return (
    <Page title={t(PAGES.attendance)}>
      <Disputes />
      <Section title={t(TEXT.toApprove)}>
        <PagedTable
          list={{ query, items: postings }}
          empty={t(TEXT.allApproved)}
          keyOf={(posting) => posting.id}
          columns={[
            {
              header: t(COMMON.shift),
              cell: (posting) => <PostingCell posting={posting} to="/attendance/$id" />,
            },
            {
              header: t(COMMON.status),
              cell: ({ id }) => (
                <Tag tone="notice">{t(TEXT.count(byPosting.get(id)?.length ?? 0))}</Tag>
              ),
            },
          ]}
        />
      </Section>
      <Section title={t(TEXT.byDay)} actions={dayPicker}>
        <PostingTable
          list={usePostings({ dateFrom: date, dateTo: date })}
          to="/attendance/$id"
          empty={t(TEXT.noShifts)}
        />
      </Section>
    </Page>
  );
}
