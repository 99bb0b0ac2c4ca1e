import { type HourLimit, type Language, type Refusal, tiesLeft } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import { describeTie } from './deletion.ts';
import { formatDay, formatDuration, formatFullDay, formatShiftTime, formatYen } from './format.ts';
import { describeInputError } from './input-errors.ts';
import { APPLICATION_STATUS_LABELS } from './labels.ts';
import { HOUR_LIMIT_LABELS, WORK_DOCUMENT_LABELS } from './lawful-work.ts';
import { wordPayRefusal } from './pay-refusals.ts';

function hoursUsed(
  { usedMinutes, limitMinutes, shiftMinutes }: HourLimit & { shiftMinutes: number },
  language: Language,
) {
  const [used, limit, shift] = [usedMinutes, limitMinutes, shiftMinutes].map((minutes) =>
    formatDuration(minutes, language),
  );
  return {
    ja: `${limit}のうち${used}を使用済みで、このシフトは${shift}です。`,
    en: `${used} of ${limit} used, and this shift is ${shift}.`,
  }[language];
}

function wording(refusal: Refusal): Bilingual {
  switch (refusal.code) {
    case 'overlap': {
      const { ja, en } =
        refusal.with === 'training'
          ? { ja: '研修', en: 'a training session' }
          : { ja: 'シフト', en: 'a shift' };
      return {
        ja: `${formatShiftTime(refusal, 'ja')}の${ja}と時間が重なっています。`,
        en: `This overlaps ${en} on ${formatShiftTime(refusal, 'en')}.`,
      };
    }
    case 'too_young':
      return {
        ja: `法律により、働けるのは${formatFullDay(refusal.allowedFrom, 'ja')}からです。`,
        en: `By law, work is allowed from ${formatFullDay(refusal.allowedFrom, 'en')}.`,
      };
    case 'adults_only':
      return {
        ja: 'このシフトは18歳以上の方が対象です。',
        en: 'This shift is for ages 18 and over.',
      };
    case 'minor_night_work':
      return {
        ja: '18歳未満の方は22:00〜5:00に働けません。',
        en: 'Under-18s cannot work between 22:00 and 05:00.',
      };
    case 'minor_daily_hours':
    case 'minor_weekly_hours':
    case 'visa_hours':
    case 'holiday_daily_hours':
    case 'holiday_weekly_hours':
      return {
        ja: `${HOUR_LIMIT_LABELS[refusal.code].ja}を超えます。${hoursUsed(refusal, 'ja')}`,
        en: `Over ${HOUR_LIMIT_LABELS[refusal.code].en}: ${hoursUsed(refusal, 'en')}`,
      };
    case 'documents_required': {
      const documents = refusal.documents.map((document) => WORK_DOCUMENT_LABELS[document]);
      return {
        ja: `先に事務局での書類の確認が必要です: ${documents.map(({ ja }) => ja).join('、')}`,
        en: `The agency must first see: ${documents.map(({ en }) => en).join(', ')}.`,
      };
    }
    case 'card_expires':
      return {
        ja: `在留カードの期限（${formatFullDay(refusal.expiresOn, 'ja')}）より後のシフトです。`,
        en: `This is past the residence card's expiry on ${formatFullDay(refusal.expiresOn, 'en')}.`,
      };
    case 'no_day_off':
      return {
        ja: 'この週はほかの6日にシフトがあります。週に1日は休みが必要です。',
        en: 'The other 6 days of that week have shifts, and one day a week must stay free.',
      };
    case 'already_applied':
      return { ja: 'このシフトには応募済みです。', en: 'You have already applied for this shift.' };
    case 'closed':
      return { ja: 'このシフトの募集は終了しました。', en: 'This posting is closed.' };
    case 'deadline_passed':
      return { ja: '応募の締切を過ぎています。', en: 'The application deadline has passed.' };
    case 'full':
      return { ja: 'このシフトは満員です。', en: 'This shift is full.' };
    case 'too_many_saved':
      return {
        ja: `保存できる条件とお気に入りは、合わせて${refusal.maximum}件までです。マイページで不要なものを削除してください。`,
        en: `You can keep ${refusal.maximum} saved searches and favourites in all. Delete one under Me first.`,
      };
    case 'not_full':
      return {
        ja: '空きがあるので、そのまま応募できます。',
        en: 'There is a free slot, so you can simply apply.',
      };
    case 'profile_required':
      return { ja: '先にプロフィールを登録してください。', en: 'Complete your profile first.' };
    case 'already_declined':
      return {
        ja: 'このシフトへの応募は見送りになっています。',
        en: 'Your application for this shift was declined.',
      };
    case 'already_compensated':
      return {
        ja: 'このシフトはキャンセルになり休業手当が出ているため、もう一度は入れません。',
        en: 'This shift was cancelled with compensation, so the same person cannot take it again.',
      };
    case 'wrong_status': {
      const status = APPLICATION_STATUS_LABELS[refusal.currentStatus];
      return {
        ja: `この応募は現在「${status.ja}」のため、この操作はできません。`,
        en: `That cannot be done while this application is marked “${status.en}”.`,
      };
    }
    case 'application_expired':
      return { ja: 'この応募は回答期限を過ぎています。', en: 'This application has expired.' };
    case 'too_late_to_cancel':
      return {
        ja: '開始まで24時間を切ったため、アプリではキャンセルできません。事務局に連絡してください。',
        en: 'The shift starts in under 24 hours, so it cannot be cancelled here. Contact the agency.',
      };
    case 'shift_not_started':
      return { ja: 'このシフトはまだ始まっていません。', en: 'This shift has not started yet.' };
    case 'shift_already_started':
      return { ja: 'このシフトはすでに始まっています。', en: 'This shift has already started.' };
    case 'work_has_begun':
      return {
        ja: `${refusal.workerName}さんは出勤済みのため、キャンセルできません。働いた時間を承認してください。`,
        en: `${refusal.workerName} has clocked in, and cannot be cancelled. Approve the hours that they worked.`,
      };
    case 'edit_breaks_booking': {
      const reason = wording(refusal.reason);
      return {
        ja: `この変更では${refusal.workerName}さんが働けなくなります。${reason.ja}`,
        en: `${refusal.workerName} could not work the changed shift. ${reason.en}`,
      };
    }
    case 'profile_breaks_booking': {
      const reason = wording(refusal.reason);
      return {
        ja: `この内容では${formatDay(refusal.date, 'ja')}のシフトで働けなくなります。${reason.ja}`,
        en: `With these details you could not work your shift on ${formatDay(refusal.date, 'en')}. ${reason.en}`,
      };
    }
    case 'slots_below_filled':
      return {
        ja: `すでに${refusal.filled}名が入っているため、募集人数をそれより減らせません。`,
        en: `The number of slots cannot go below the ${refusal.filled} already taken.`,
      };
    case 'pay_below_booked':
      return {
        ja: '応募者がいるため、時給・日給・交通費の引き下げや、日払いの取りやめはできません。',
        en: 'Pay and transport cannot be lowered, nor same-day pay taken away, while workers hold this shift.',
      };
    case 'edited_elsewhere':
      return {
        ja: 'ほかの人が先に変更しました。最新の内容を読み込んでからやり直してください。',
        en: 'Someone else changed this first. Load the latest version and try again.',
      };
    case 'changed_again':
      return {
        ja: 'シフトの内容がもう一度変わりました。最新の内容を確認してください。',
        en: 'The shift has changed again. Check the latest details.',
      };
    case 'change_not_accepted':
      return {
        ja: '本人が変更に同意していないため、欠勤にはできません。勤務先都合のキャンセルになります。',
        en: "The worker never accepted the change, so this is no absence. It counts as the employer's cancellation.",
      };
    case 'cost_changed':
      return {
        ja: `休業手当が${formatYen(refusal.costYen)}に変わりました。確認してからもう一度お試しください。`,
        en: `The compensation is now ${formatYen(refusal.costYen)}. Check it and try again.`,
      };
    case 'table_in_force':
      return {
        ja: '適用中の税額表は変更できません。新しい適用日で登録してください。',
        en: 'A tax table that has come into force cannot change. Add one with a new date.',
      };
    case 'copy_refused': {
      const { date, reason } = refusal;
      return {
        ja: `${formatDay(date, 'ja')}にはコピーできません。${describeInputError(reason, 'ja')}`,
        en: `It cannot be copied to ${formatDay(date, 'en')}. ${describeInputError(reason, 'en')}`,
      };
    }
    case 'already_published':
      return { ja: 'この求人はすでに公開されています。', en: 'This posting is already published.' };
    case 'not_published':
      return { ja: 'この求人は公開されていません。', en: 'This posting is not published.' };
    case 'venue_in_use':
      return {
        ja: '求人のある会場は、都道府県と雇用主を変更できません。新しい会場として登録してください。',
        en: 'A venue with postings keeps its prefecture and employer. Add a new venue instead.',
      };
    case 'not_shift_day':
      return {
        ja: '遅刻や欠勤の連絡は、開始の24時間前から終了まで送れます。',
        en: 'A late or absence notice can be sent from 24 hours before the start until the end.',
      };
    case 'suspended':
      return {
        ja: `${formatFullDay(refusal.until, 'ja')}まで応募が停止されています。理由: ${refusal.reason}`,
        en: `Applying is suspended until ${formatFullDay(refusal.until, 'en')}. Reason: ${refusal.reason}`,
      };
    case 'shift_over':
      return { ja: 'このシフトはすでに終わっています。', en: 'This shift is over.' };
    case 'not_clocking_time':
      return {
        ja: '打刻できるのは、開始の1時間前から終了の4時間後までです。',
        en: 'Clocking works from an hour before the start until 4 hours after the end.',
      };
    case 'nobody_booked':
      return { ja: '確定しているワーカーがいません。', en: 'Nobody is booked on this shift.' };
    case 'thread_full':
      return {
        ja: 'これ以上は送れません。事務局に電話してください。',
        en: 'No more can be sent about this shift. Please phone the agency.',
      };
    case 'already_disputed':
      return {
        ja: 'この勤務の申し立ては、事務局が確認中です。',
        en: 'The agency is already looking at these hours.',
      };
    case 'session_full':
      return { ja: 'この研修は満席です。', en: 'This session is full.' };
    case 'session_started':
      return { ja: 'この研修はすでに始まっています。', en: 'This session has already started.' };
    case 'session_not_started':
      return { ja: 'この研修はまだ始まっていません。', en: 'This session has not started yet.' };
    case 'session_cancelled':
      return { ja: 'この研修は中止になりました。', en: 'This session was cancelled.' };
    case 'already_booked':
      return { ja: 'この研修は予約済みです。', en: 'You have already booked this session.' };
    case 'not_booked':
      return { ja: 'この研修の予約はありません。', en: 'There is no booking for this session.' };
    case 'email_taken':
      return {
        ja: 'このメールアドレスはすでに登録されています。',
        en: 'This email already has an account.',
      };
    case 'setup_expired':
      return {
        ja: 'この設定は有効期限が切れました。最初からやり直してください。',
        en: 'This setup has expired. Start it again.',
      };
    case 'last_admin':
      return { ja: '管理者は少なくとも1人必要です。', en: 'At least one admin must remain.' };
    case 'deletion_blocked': {
      const reasons = tiesLeft(refusal).map((tie) => describeTie(tie, refusal));
      return {
        ja: reasons.map(({ ja }) => ja).join(''),
        en: reasons.map(({ en }) => en).join(' '),
      };
    }
    default:
      return wordPayRefusal(refusal);
  }
}

export const describeRefusal = (refusal: Refusal, language: Language): string =>
  wording(refusal)[language];
