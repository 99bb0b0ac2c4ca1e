import type { Posting } from '@single-shift/api-client';
import { formatInstant } from '@single-shift/words';
import { ShiftSummary } from '../../components/shift-summary';
import { useApply } from '../../data/applications';
import { useLanguage } from '../../i18n/language';
import { CircleCheckIcon } from '../../ui/icons';
import { Placeholder } from '../../ui/placeholder';
import { AppliedSheet } from './applied-sheet';
import { ConfirmApplication } from './confirm-application';

const TEXT = {
  booked: { ja: 'シフトが確定しました', en: 'Your shift is confirmed' },
  sent: { ja: '応募しました', en: 'Application sent' },
  answerBy: (time: string) => ({
    ja: `${time}までに結果をお知らせします。`,
    en: `You will have an answer by ${time}.`,
  }),
};

export function ApplySheet({ posting, onClose }: { posting: Posting; onClose: () => void }) {
  const { t, language } = useLanguage();
  const apply = useApply(posting.id);
  if (!apply.data) {
    return (
      <ConfirmApplication postings={[posting]} apply={apply} onClose={onClose}>
        <ShiftSummary posting={posting} />
      </ConfirmApplication>
    );
  }
  const { status, expiresAt } = apply.data;
  const isBooked = status === 'confirmed';
  return (
    <AppliedSheet application={apply.data} onClose={onClose}>
      <Placeholder
        icon={CircleCheckIcon}
        tone="good"
        title={t(isBooked ? TEXT.booked : TEXT.sent)}
        body={isBooked ? undefined : t(TEXT.answerBy(formatInstant(expiresAt, language)))}
      />
    </AppliedSheet>
  );
}
