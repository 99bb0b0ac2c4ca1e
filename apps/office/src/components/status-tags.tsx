import type { Application } from '@single-shift/api-client';
import type { ApplicationStatus, IdStatus, PayoutStatus, PostingStatus } from '@single-shift/rules';
import {
  APPLICATION_STATUS_LABELS,
  type Bilingual,
  ID_STATUS_LABELS,
  PAYOUT_STATUS_LABELS,
  POSTING_STATUS_LABELS,
} from '@single-shift/words';
import { useLanguage } from '../i18n/language.ts';
import { Tag } from '../ui/tag.tsx';
import type { Tone } from '../ui/theme.ts';

function tagFor<Status extends string>(
  labels: Record<Status, Bilingual>,
  tones: Partial<Record<Status, Tone>>,
) {
  return function StatusTag({ status }: { status: Status }) {
    const { t } = useLanguage();
    return <Tag tone={tones[status] ?? 'plain'}>{t(labels[status])}</Tag>;
  };
}

export const PostingTag = tagFor<PostingStatus>(POSTING_STATUS_LABELS, {
  open: 'info',
  full: 'good',
  draft: 'notice',
});
export const ApplicationTag = tagFor<ApplicationStatus>(APPLICATION_STATUS_LABELS, {
  applied: 'notice',
  confirmed: 'info',
  completed: 'good',
  no_show: 'bad',
});
export const PayoutTag = tagFor<PayoutStatus>(PAYOUT_STATUS_LABELS, {
  requested: 'notice',
  processing: 'info',
  paid: 'good',
  failed: 'bad',
});
export const IdTag = tagFor<IdStatus>(ID_STATUS_LABELS, {
  pending: 'notice',
  verified: 'good',
  rejected: 'bad',
});

export function DayNoticeTag({
  notice: { minutes },
}: {
  notice: NonNullable<Application['dayNotice']>;
}) {
  const { t } = useLanguage();
  return minutes === null ? (
    <Tag tone="bad">{t({ ja: '欠勤の連絡', en: 'Reported absent' })}</Tag>
  ) : (
    <Tag tone="notice">{t({ ja: `${minutes}分の遅刻連絡`, en: `${minutes} min late` })}</Tag>
  );
}
