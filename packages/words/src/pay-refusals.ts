import type { PayRefusal, PointRefusal } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import { formatDay, formatYen } from './format.ts';
import { PAYOUT_HOLD_LABELS, PAYOUT_STATUS_LABELS, PHOTO_SIDE_LABELS } from './pay-labels.ts';
import { wordPointRefusal } from './point-refusals.ts';

export function wordPayRefusal(refusal: PayRefusal | PointRefusal): Bilingual {
  switch (refusal.code) {
    case 'identity_under_review':
      return {
        ja: '本人確認の審査中は変更できません。',
        en: 'This cannot be changed while your ID is under review.',
      };
    case 'identity_verified':
      return { ja: '本人確認は完了しています。', en: 'Your identity is already verified.' };
    case 'identity_not_pending':
      return {
        ja: 'この方には審査待ちの書類がありません。',
        en: 'This worker has no ID waiting for review.',
      };
    case 'identity_check_needed':
      return {
        ja: '確認済みの氏名・生年月日・就労資格を変更すると、もう一度確認が必要になります。',
        en: 'Changing a checked name, birth date or work status means verifying it again.',
      };
    case 'upload_not_started':
      return { ja: '先に本人確認書類の種類を選んでください。', en: 'Choose an ID type first.' };
    case 'side_not_collected':
      return {
        ja: 'この書類の裏面は受け付けられません。',
        en: 'The back of this document is never collected.',
      };
    case 'photos_missing': {
      const sides = refusal.sides.map((side) => PHOTO_SIDE_LABELS[side]);
      return {
        ja: `次の写真がまだ届いていません: ${sides.map((side) => side.ja).join('、')}`,
        en: `These photos have not arrived yet: ${sides.map((side) => side.en).join(', ')}`,
      };
    }
    case 'nothing_to_recover':
      return {
        ja: 'このシフトに、同意の必要な過払いはありません。',
        en: 'This shift has no overpayment that needs consent.',
      };
    case 'identity_required':
      return {
        ja: '日払いには本人確認が必要です。',
        en: 'Verify your identity to get paid today.',
      };
    case 'bank_account_required':
      return { ja: '振込先の口座を登録してください。', en: 'Add a bank account to be paid into.' };
    case 'already_requested_today':
      return {
        ja: '日払いの申請は1日1回です。明日また申請できます。',
        en: 'You can ask once a day. Try again tomorrow.',
      };
    case 'nothing_to_pay':
      return {
        ja: 'いま受け取れる給与はありません。',
        en: 'There is nothing to pay out right now.',
      };
    case 'amount_changed':
      return {
        ja: `受取額が${formatYen(refusal.netYen)}に変わりました。確認してからもう一度お試しください。`,
        en: `The amount is now ${formatYen(refusal.netYen)}. Check it and try again.`,
      };
    case 'payout_held':
      return {
        ja: `支払いは保留中です（${PAYOUT_HOLD_LABELS[refusal.hold].ja}）。`,
        en: `Payment is on hold: ${PAYOUT_HOLD_LABELS[refusal.hold].en.toLowerCase()}.`,
      };
    case 'wrong_payout_status':
      return {
        ja: `この支払いは現在「${PAYOUT_STATUS_LABELS[refusal.currentStatus].ja}」のため、この操作はできません。`,
        en: `That cannot be done while this payout is marked “${PAYOUT_STATUS_LABELS[refusal.currentStatus].en}”.`,
      };
    case 'sent_by_provider':
      return {
        ja: 'この支払いは振込サービスが送金します。',
        en: 'The payout provider sends this one.',
      };
    case 'month_closed':
      return {
        ja: 'この月は締め済みです。給与担当に再オープンを依頼してください。',
        en: 'That month is closed. Ask payroll to reopen it.',
      };
    case 'close_blocked':
      return {
        ja: '月が終わり、勤怠がすべて承認され、振込元の口座が登録されると締められます。',
        en: 'A month closes once it is over, all its hours are approved, and the paying account is entered.',
      };
    case 'close_running':
      return { ja: '締め処理を実行中です。', en: 'A close is running.' };
    case 'file_not_ready':
      return {
        ja: 'このファイルは作成中か、すでに処理済みです。',
        en: 'This file is still being made, or is already settled or void.',
      };
    case 'file_partly_paid':
      return {
        ja: '支払済みの振込があるため、このファイルは無効にできません。',
        en: 'A transfer in this file has been paid, so it cannot be voided.',
      };
    case 'before_transfer_day':
      return {
        ja: `振込日（${formatDay(refusal.transferOn, 'ja')}）より前には支払済みにできません。`,
        en: `No money moves before ${formatDay(refusal.transferOn, 'en')}, so it cannot be marked paid yet.`,
      };
    case 'nothing_to_resolve':
      return {
        ja: 'この支払いに、対応の必要な保留はありません。',
        en: 'This payout has no such hold to clear.',
      };
    case 'earnings_in_other_payout':
      return {
        ja: '同じ給与が別の支払いに入っています。先にそちらを失敗にしてください。',
        en: 'The same earnings are in another payout. Mark that one as failed first.',
      };
    default:
      return wordPointRefusal(refusal);
  }
}
