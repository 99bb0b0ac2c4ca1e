import type { ApplicationStatus, Language } from '@single-shift/rules';
import { type Bilingual, formatShiftTime } from '@single-shift/words';
import type { Notice } from './notice.ts';

const STATUS_TITLES: Record<ApplicationStatus, Bilingual> = {
  applied: { ja: '応募を受け付けました', en: 'Your application was received' },
  confirmed: { ja: 'シフトが確定しました', en: 'Your shift is confirmed' },
  declined: { ja: '今回の応募は見送りとなりました', en: 'Your application was declined' },
  withdrawn: { ja: '応募を取り下げました', en: 'Your application was withdrawn' },
  cancelled: { ja: 'シフトがキャンセルされました', en: 'Your shift was cancelled' },
  completed: { ja: '勤務が承認されました', en: 'Your hours were approved' },
  no_show: { ja: '無断欠勤として記録されました', en: 'You were marked as a no-show' },
};
const EXPIRED: Bilingual = { ja: '応募の回答期限が過ぎました', en: 'Your application expired' };
const CHANGED: Bilingual = { ja: 'シフトの内容が変わりました', en: 'Your shift has changed' };

function titleOf(notice: Notice): Bilingual {
  if (notice.type === 'posting_changed') return CHANGED;
  return notice.cause === 'expired' ? EXPIRED : STATUS_TITLES[notice.status];
}

export function wordNotice(notice: Notice, language: Language): { title: string; body: string } {
  const { shift, reason } = notice;
  const lines = [formatShiftTime(shift, language), `${shift.title} · ${shift.venueName}`, reason];
  return { title: titleOf(notice)[language], body: lines.filter(Boolean).join('\n') };
}
