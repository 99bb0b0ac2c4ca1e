import { addDays, dayOf } from '@single-shift/rules';
import { formatDay } from '@single-shift/words';
import type { LinkProps } from '@tanstack/react-router';
import { ApplicationTable } from '../../components/application-table.tsx';
import { NewPostingButton } from '../../components/new-posting-button.tsx';
import { PostingTable } from '../../components/posting-table.tsx';
import { useAttention } from '../../data/agency.ts';
import { useApplications } from '../../data/applications.ts';
import { useNow } from '../../data/clock.ts';
import { usePostings } from '../../data/postings.ts';
import { formatCount, PAGES } from '../../i18n/common.ts';
import { useLanguage } from '../../i18n/language.ts';
import { TextLink } from '../../ui/links.tsx';
import { Figures, Page, Section } from '../../ui/page.tsx';
import { Unanswered, UnreadMessages } from './crew-lists.tsx';
import { DayNotices } from './day-notices.tsx';
import { ToPhone } from './to-phone.tsx';

const ROWS = 5;

const TEXT = {
  waiting: { ja: '回答待ちの応募', en: 'Applicants waiting' },
  toApprove: { ja: '承認待ちの勤怠', en: 'Hours to approve' },
  payouts: { ja: '未完了の支払', en: 'Payouts under way' },
  drafts: { ja: '下書きの求人', en: 'Draft postings' },
  allAnswered: { ja: 'すべての応募に回答済みです。', en: 'Every application has been answered.' },
  short: { ja: '明日から3日間で空きのある求人', en: 'Free slots in the next three days' },
  allFilled: { ja: 'すべて埋まっています。', en: 'Everything is filled.' },
  shifts: { ja: '今日のシフト', en: "Today's shifts" },
  noShifts: { ja: '今日のシフトはありません。', en: 'There are no shifts today.' },
};

const countLink = (count: number | undefined, link: Pick<LinkProps, 'to' | 'search'>) => (
  <TextLink {...link}>{count === undefined ? '–' : formatCount(count)}</TextLink>
);

export function TodayPage() {
  const { t, language } = useLanguage();
  const now = useNow();
  const today = dayOf(now);
  const attention = useAttention().data;
  const waiting = useApplications({ status: 'applied', limit: ROWS });
  const short = usePostings({
    publication: 'open',
    hasFreeSlots: true,
    dateFrom: addDays(today, 1),
    dateTo: addDays(today, 3),
    limit: ROWS,
  });
  const todays = usePostings({ dateFrom: today, dateTo: today, limit: ROWS });
  return (
    <Page title={t(PAGES.today)} above={formatDay(today, language)} actions={<NewPostingButton />}>
      <Figures
        figures={[
          [t(TEXT.waiting), countLink(attention?.waiting, { to: '/applicants' })],
          [t(TEXT.toApprove), countLink(attention?.toApprove, { to: '/attendance' })],
          [t(TEXT.payouts), countLink(attention?.payouts, { to: '/payouts' })],
          [
            t(TEXT.drafts),
            countLink(attention?.drafts, { to: '/postings', search: { show: 'draft' } }),
          ],
        ]}
      />
      <ToPhone /> <DayNotices />
      <UnreadMessages />
      <Unanswered />
      <Section title={t(TEXT.waiting)}>
        <ApplicationTable list={waiting} empty={t(TEXT.allAnswered)} />
      </Section>
      <Section title={t(TEXT.shifts)}>
        <PostingTable list={todays} empty={t(TEXT.noShifts)} />
      </Section>
      <Section title={t(TEXT.short)}>
        <PostingTable list={short} empty={t(TEXT.allFilled)} />
      </Section>
    </Page>
  );
}
