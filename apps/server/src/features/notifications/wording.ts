import { type ApplicationStatus, type Language, MAX_POSTINGS_IN_ALERT } from '@single-shift/rules';
import {
  type Bilingual,
  formatFullDay,
  formatInstant,
  formatShiftTime,
  formatYen,
  PAYSLIP_LABELS,
} from '@single-shift/words';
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

function matchTitle(count: number): Bilingual {
  if (count === 1) return { ja: '条件に合う新しいシフト', en: 'A new shift for you' };
  return count < MAX_POSTINGS_IN_ALERT
    ? { ja: `条件に合う新しいシフトが${count}件`, en: `${count} new shifts for you` }
    : { ja: `条件に合う新しいシフトが${count}件以上`, en: `${count} or more new shifts for you` };
}

function titleOf(notice: Notice): Bilingual {
  switch (notice.type) {
    case 'application_status':
      return notice.cause === 'expired'
        ? { ja: '応募の回答期限が過ぎました', en: 'Your application expired' }
        : STATUS_TITLES[notice.status];
    case 'posting_changed':
      return { ja: 'シフトの内容が変わりました', en: 'Your shift has changed' };
    case 'reconfirm':
      return { ja: '明日のシフト、予定どおり行けますか？', en: 'Are you still coming tomorrow?' };
    case 'message':
      return { ja: '事務局からのメッセージ', en: 'A message from the agency' };
    case 'dispute_refused':
      return { ja: '勤務時間は記録のままとなりました', en: 'Your recorded hours stand' };
    case 'suspension':
      return notice.until
        ? {
            ja: `${formatFullDay(notice.until, 'ja')}まで応募が停止されます`,
            en: `You cannot apply until after ${formatFullDay(notice.until, 'en')}`,
          }
        : { ja: '応募を再開できます', en: 'You can apply again' };
    case 'offer':
      return notice.expiresAt
        ? { ja: 'キャンセル待ちのシフトに空きが出ました', en: 'A slot has freed for you' }
        : { ja: '確保していた枠の期限が過ぎました', en: 'Your offer has lapsed' };
    case 'match':
      return matchTitle(notice.postingIds.length);
    case 'record_reversed':
      return { ja: '勤務の記録が取り消されました', en: 'The record of your shift was taken back' };
    case 'pay_corrected':
      return { ja: '給与が訂正されました', en: 'Your pay was corrected' };
    case 'training_cancelled':
      return { ja: '研修が中止になりました', en: 'Your training session was cancelled' };
    case 'identity_status':
      return notice.status === 'verified'
        ? { ja: '本人確認が完了しました', en: 'Your identity is verified' }
        : { ja: '本人確認書類を再提出してください', en: 'Please send your ID again' };
    case 'bank_account_changed':
      return { ja: '振込先の口座が変更されました', en: 'Your bank account was changed' };
    case 'card_expiring':
      return { ja: '在留カードの期限が近づいています', en: 'Your residence card expires soon' };
    case 'bank_account_needed':
      return {
        ja: '給与の振込先を登録してください',
        en: 'Add a bank account, so that you can be paid',
      };
    case 'password_changed':
      return { ja: 'パスワードが変更されました', en: 'Your password was changed' };
    case 'exchange_status':
      return notice.status === 'fulfilled'
        ? { ja: 'ギフトコードが届きました', en: 'Your gift code has arrived' }
        : {
            ja: '交換できなかったため、ポイントをお返ししました',
            en: 'Your exchange failed, and the points are back',
          };
    case 'promotion':
      return { ja: 'お知らせ', en: 'News' };
    case 'payout_status':
      return notice.status === 'paid'
        ? { ja: '給与をお支払いしました', en: 'You have been paid' }
        : { ja: 'お支払いができませんでした', en: 'Your payout did not go through' };
  }
}

function adviceFor(notice: Notice): Bilingual | undefined {
  if (notice.needsAcceptance) {
    return {
      ja: '新しい日時・場所で働けるか、開始までにお答えください。辞退しても不利益はありません。',
      en: 'Please accept the new time or place before the start, or leave at no cost.',
    };
  }
  if (notice.type === 'offer' && notice.expiresAt) {
    return {
      ja: `${formatInstant(notice.expiresAt, 'ja')}までに応募してください。`,
      en: `Apply by ${formatInstant(notice.expiresAt, 'en')} to take it.`,
    };
  }
  if (notice.type === 'card_expiring') {
    return {
      ja: `期限は${formatFullDay(notice.expiresOn, 'ja')}です。更新したら、新しいカードを事務局に見せてください。`,
      en: `It runs out on ${formatFullDay(notice.expiresOn, 'en')}. Show the agency your new card once you have it.`,
    };
  }
  if (notice.type === 'bank_account_changed' || notice.type === 'password_changed') {
    return {
      ja: '心当たりがなければ、すぐに事務局へ連絡してください。',
      en: 'If this was not you, contact the agency at once.',
    };
  }
  if (notice.type === 'identity_status' && notice.status === 'verified') {
    return {
      ja: '日払いを申請できるようになりました。',
      en: 'You can now ask to be paid the same day.',
    };
  }
  if (notice.type === 'payout_status' && notice.status === 'failed') {
    return {
      ja: '給与はなくなっていません。もう一度申請できます。',
      en: 'Your earnings are safe, and you can ask again.',
    };
  }
  return undefined;
}

const DIFFERENCE: Bilingual = { ja: '差額', en: 'Difference' };

export function wordNotice(notice: Notice, language: Language): { title: string; body: string } {
  if (notice.text) return notice.text;
  const { shift, session, receipt, differenceYen, compensationYen, reason } = notice;
  const figure = (label: Bilingual, yen: number) => `${label[language]} ${formatYen(yen)}`;
  const lines = [
    shift && [formatShiftTime(shift, language), `${shift.title} · ${shift.venueName}`],
    session && [formatInstant(session.startsAt, language), session.place],
    receipt && [
      figure(PAYSLIP_LABELS.netYen, receipt.netYen),
      [
        figure(PAYSLIP_LABELS.amountYen, receipt.amountYen),
        figure(PAYSLIP_LABELS.taxYen, receipt.taxYen),
        figure(PAYSLIP_LABELS.feeYen, receipt.feeYen),
      ].join(' · '),
    ],
    differenceYen && figure(DIFFERENCE, differenceYen),
    compensationYen && figure(PAYSLIP_LABELS.compensationYen, compensationYen),
    reason,
    adviceFor(notice)?.[language],
  ];
  return { title: titleOf(notice)[language], body: lines.flat().filter(Boolean).join('\n') };
}
