import { dotted, formatInstant } from '@single-shift/words';
import { DayNoticeTag } from '../../components/status-tags.tsx';
import { markNoticeSeen, useDayNotices } from '../../data/applications.ts';
import { useLanguage } from '../../i18n/language.ts';
import { ActionButton } from '../../ui/action-button.tsx';
import { TwoLines } from '../../ui/page.tsx';
import { BookingList } from './booking-list.tsx';

const TEXT = {
  title: { ja: '遅刻・欠勤の連絡', en: 'Late and absence notices' },
  notice: { ja: '連絡', en: 'Notice' },

  none: { ja: '新しい連絡はありません。', en: 'No new notices.' },
  seen: { ja: '確認した', en: 'Seen' },
};

export function DayNotices() {
  const { t, language } = useLanguage();
  return (
    <BookingList
      title={t(TEXT.title)}
      list={useDayNotices()}
      empty={t(TEXT.none)}
      applicationOf={({ application }) => application}
      detail={{
        header: t(TEXT.notice),
        cell: (notice) => (
          <TwoLines under={dotted(formatInstant(notice.createdAt, language), notice.message)}>
            <DayNoticeTag notice={notice} />
          </TwoLines>
        ),
      }}
      actions={({ id }) => (
        <ActionButton run={() => markNoticeSeen(id)}>{t(TEXT.seen)}</ActionButton>
      )}
    />
  );
}
