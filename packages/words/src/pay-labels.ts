import type {
  AccountType,
  DocType,
  IdStatus,
  PayoutHold,
  PayoutKind,
  PayoutStatus,
  PayStatus,
  PhotoSide,
} from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';

export const ID_STATUS_LABELS: Record<IdStatus, Bilingual> = {
  none: { ja: '未確認', en: 'Not verified' },
  pending: { ja: '確認中', en: 'Under review' },
  verified: { ja: '確認済み', en: 'Verified' },
  rejected: { ja: '再提出が必要', en: 'Not accepted' },
};

export const DOC_TYPE_LABELS: Record<DocType, Bilingual> = {
  driver_license: { ja: '運転免許証', en: "Driver's licence" },
  my_number_card: { ja: 'マイナンバーカード', en: 'My Number card' },
  passport: { ja: 'パスポート', en: 'Passport' },
  residence_card: { ja: '在留カード', en: 'Residence card' },
};

export const PHOTO_SIDE_LABELS: Record<PhotoSide, Bilingual> = {
  front: { ja: '表面', en: 'Front' },
  back: { ja: '裏面', en: 'Back' },
  selfie: { ja: '顔写真', en: 'Selfie' },
};

export const ACCOUNT_TYPE_LABELS: Record<AccountType, Bilingual> = {
  ordinary: { ja: '普通', en: 'Ordinary' },
  current: { ja: '当座', en: 'Current' },
};

export const PAYOUT_STATUS_LABELS: Record<PayoutStatus, Bilingual> = {
  requested: { ja: '申請済み', en: 'Requested' },
  processing: { ja: '振込中', en: 'Processing' },
  paid: { ja: '支払済み', en: 'Paid' },
  failed: { ja: '失敗', en: 'Failed' },
};

export const PAY_STATUS_LABELS: Record<PayStatus, Bilingual> = {
  ready: { ja: '受取可能', en: 'Ready' },
  on_payday: { ja: '給料日に支払', en: 'On payday' },
  requested: PAYOUT_STATUS_LABELS.requested,
  processing: PAYOUT_STATUS_LABELS.processing,
  paid: PAYOUT_STATUS_LABELS.paid,
};

export const PAYOUT_KIND_LABELS: Record<PayoutKind, Bilingual> = {
  same_day: { ja: '日払い', en: 'Same-day pay' },
  cash: { ja: '現金払い', en: 'Cash' },
  payday: { ja: '給料日の振込', en: 'Payday' },
};

export const PAYOUT_HOLD_LABELS: Record<PayoutHold, Bilingual> = {
  account: { ja: '口座の確認待ち', en: 'Account to be checked' },
  tax: { ja: '税額の入力待ち', en: 'Tax to be entered' },
  dispute: { ja: '振込結果の確認中', en: 'Transfer result to be checked' },
};

export const PAYSLIP_LABELS = {
  baseYen: { ja: '基本給', en: 'Base pay' },
  nightYen: { ja: '深夜割増', en: 'Night premium' },
  overtimeYen: { ja: '時間外割増', en: 'Overtime premium' },
  extraYen: { ja: '追加支給', en: 'Extra pay' },
  compensationYen: { ja: '休業手当', en: 'Compensation' },
  transportYen: { ja: '交通費', en: 'Transport' },
  amountYen: { ja: '支給額', en: 'Earned' },
  taxYen: { ja: '源泉所得税', en: 'Income tax' },
  feeYen: { ja: '手数料', en: 'Fee' },
  netYen: { ja: '手取り', en: 'Take-home' },
} satisfies Record<string, Bilingual>;

export const ENTRY_KIND_LABELS = {
  approval: { ja: '承認', en: 'Approved' },
  correction: { ja: '訂正', en: 'Corrected' },
  compensation: { ja: '休業手当', en: 'Compensation' },
  reversal: { ja: '取り消し', en: 'Taken back' },
} satisfies Record<string, Bilingual>;
