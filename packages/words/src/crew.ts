import {
  type AutoConfirmMode,
  type Instant,
  type Language,
  type ReportKind,
  timeOf,
} from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import { fieldName } from './field-names.ts';
import { dotted, formatDuration, formatHours } from './format.ts';

export const AUTO_CONFIRM_LABELS: Record<AutoConfirmMode, Bilingual> = {
  off: { ja: 'しない', en: 'Nobody' },
  regulars: { ja: 'この会場の常連のみ', en: "The venue's regulars" },
  all: { ja: '条件を満たす全員', en: 'Everyone eligible' },
};

export const REPORT_KIND_LABELS: Record<ReportKind, Bilingual> = {
  harassment: { ja: 'ハラスメント', en: 'Harassment' },
  injury: { ja: 'けが', en: 'Injury' },
};

interface Reliability {
  completedCount: number;
  noShowCount: number;
  absenceCount: number;
}

/** The same plain facts for the office and for the worker. */
export const describeReliability = (
  { completedCount, noShowCount, absenceCount }: Reliability,
  language: Language,
): string =>
  dotted(
    (completedCount > 0
      ? { ja: `勤務${completedCount}回`, en: `${completedCount} worked` }
      : { ja: '勤務はまだなし', en: 'No shifts yet' }
    )[language],
    absenceCount > 0 &&
      { ja: `直前の欠勤${absenceCount}回`, en: `${absenceCount} called off late` }[language],
    noShowCount > 0 && { ja: `無断欠勤${noShowCount}回`, en: `${noShowCount} missed` }[language],
  );

interface ThreadMessage {
  kind: 'text' | 'announcement' | 'late' | 'absence';
  minutes: number | null;
}

/** What stands above a message that is more than its text. */
export function messageHeading({ kind, minutes }: ThreadMessage): Bilingual | undefined {
  if (kind === 'text') return undefined;
  return {
    announcement: { ja: '全員へのお知らせ', en: 'To the whole crew' },
    late: { ja: `${minutes}分遅れます`, en: `Running ${minutes} min late` },
    absence: { ja: '欠勤の連絡', en: 'Cannot come' },
  }[kind];
}

/** `10:00–17:00 · 休憩 1時間` */
export const describeTimes = (
  times: { checkIn: Instant; checkOut: Instant; breakMinutes: number },
  language: Language,
): string =>
  dotted(
    formatHours({ startTime: timeOf(times.checkIn), endTime: timeOf(times.checkOut) }, language),
    `${fieldName('breakMinutes', language)} ${formatDuration(times.breakMinutes, language)}`,
  );
