import type { Application } from '@single-shift/api-client';
import { useLanguage } from '../i18n/language';
import { Callout } from '../ui/callout';

const TEXT = {
  late: (minutes: number) => ({
    ja: `${minutes}分遅れると連絡しました。`,
    en: `You told the agency you will be ${minutes} min late. `,
  }),
  absence: { ja: '欠勤を連絡しました。', en: 'You told the agency you cannot come. ' },
  seen: { ja: '事務局が確認しました。', en: 'They have seen it.' },
  unseen: { ja: '事務局の確認を待っています。', en: 'They have not seen it yet.' },
};

export function SentNotice({ application: { dayNotice, status } }: { application: Application }) {
  const { t } = useLanguage();
  if (!dayNotice || status !== 'confirmed') return null;
  const { minutes, seen } = dayNotice;
  return (
    <Callout
      tone={seen ? 'good' : 'info'}
      text={
        t(minutes === null ? TEXT.absence : TEXT.late(minutes)) + t(seen ? TEXT.seen : TEXT.unseen)
      }
    />
  );
}
