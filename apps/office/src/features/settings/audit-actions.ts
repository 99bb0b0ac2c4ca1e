import type { Bilingual } from '@single-shift/words';

export const ACTION_LABELS: Partial<Record<string, Bilingual>> = {
  'agency.update': { ja: '設定を変更', en: 'Changed the settings' },
  'session.start': { ja: 'ログイン', en: 'Signed in' },
  'session.end': { ja: 'ログアウト', en: 'Signed out' },
  'staff.add': { ja: 'スタッフを追加', en: 'Added staff' },
  'staff.change_role': { ja: 'スタッフの権限を変更', en: 'Changed a role' },
  'staff.set_password': { ja: 'スタッフのパスワードを設定', en: 'Set a staff password' },
  'staff.disable': { ja: 'スタッフを無効化', en: 'Disabled staff' },
  'staff.enable': { ja: 'スタッフを有効化', en: 'Enabled staff' },
  'token.add': { ja: 'APIトークンを発行', en: 'Added an API token' },
  'reset_code.issue': { ja: '再設定コードを発行', en: 'Issued a reset code' },
  'venue.create': { ja: '会場を追加', en: 'Added a venue' },
  'venue.edit': { ja: '会場を編集', en: 'Edited a venue' },
  'posting.create': { ja: '求人を作成', en: 'Made a posting' },
  'posting.edit': { ja: '求人を編集', en: 'Edited a posting' },
  'posting.publish': { ja: '求人を公開', en: 'Published a posting' },
  'posting.close': { ja: '募集を終了', en: 'Closed a posting' },
  'posting.delete': { ja: '下書きを削除', en: 'Deleted a draft' },
  'application.confirm': { ja: '応募を確定', en: 'Confirmed an applicant' },
  'application.decline': { ja: '応募を見送り', en: 'Declined an applicant' },
  'application.cancel': { ja: '確定を取り消し', en: 'Cancelled a booking' },
  'application.no_show': { ja: '無断欠勤を記録', en: 'Recorded a no-show' },
  'day_notice.see': { ja: '遅刻・欠勤の連絡を確認', en: 'Saw a late or absence notice' },
  'attendance.approve': { ja: '勤怠を承認', en: 'Approved hours' },
  'attendance.correct': { ja: '勤怠を訂正', en: 'Corrected hours' },
  'attendance.reverse': { ja: '勤怠の記録を取り消し', en: 'Reversed a record' },
  'attendance.record_consent': {
    ja: '過払いの回収への同意を記録',
    en: 'Recorded consent to recovery',
  },
  'training_session.create': { ja: '研修を追加', en: 'Added a training session' },
  'training_session.set_capacity': { ja: '研修の定員を変更', en: "Changed a session's capacity" },
  'training_session.cancel': { ja: '研修を中止', en: 'Cancelled a training session' },
  'training_session.record_attendance': {
    ja: '研修の出欠を記録',
    en: 'Recorded training attendance',
  },
  'identity.view_photo': { ja: '本人確認の写真を閲覧', en: 'Viewed an ID photo' },
  'identity.verify': { ja: '本人確認を承認', en: 'Verified an ID' },
  'identity.reject': { ja: '本人確認を差し戻し', en: 'Rejected an ID' },
  'payout.start': { ja: '振込を開始', en: 'Started a transfer' },
  'payout.view_account': { ja: '口座番号を閲覧', en: 'Viewed an account number' },
  'payout.mark_paid': { ja: '支払済みにした', en: 'Marked a payout paid' },
  'payout.mark_failed': { ja: '支払を失敗にした', en: 'Marked a payout failed' },
  'payout.approve_account': { ja: '口座を承認', en: 'Approved a bank account' },
  'payout.enter_tax': { ja: '税額を入力', en: 'Entered tax' },
  'payout.resolve_dispute': { ja: '振込の結果を確定', en: 'Resolved a disputed payout' },
  'payout.prepare_cash': { ja: '現金払いを作成', en: 'Prepared a cash payment' },
  'points.adjust': { ja: 'ポイントを調整', en: 'Adjusted points' },
};

/** The page of what an action changed, by the first word of the action's name. */
export const SUBJECT_PAGES: Partial<
  Record<string, '/postings/$id' | '/workers/$id' | '/training/$id'>
> = {
  posting: '/postings/$id',
  reset_code: '/workers/$id',
  identity: '/workers/$id',
  points: '/workers/$id',
  training_session: '/training/$id',
};
