export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const CATEGORIES = [
  'bridal',
  'hotel_banquet',
  'hotel_cleaning',
  'restaurant',
  'cafe',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const STUDENT_TYPES = ['highschool', 'university', 'none'] as const;
export type StudentType = (typeof STUDENT_TYPES)[number];

/** `hour_limited` is a student or dependant visa. */
export const WORK_STATUSES = ['unrestricted', 'hour_limited', 'other_visa'] as const;
export type WorkStatus = (typeof WORK_STATUSES)[number];

export const ID_STATUSES = ['none', 'pending', 'verified', 'rejected'] as const;
export type IdStatus = (typeof ID_STATUSES)[number];

export const POINT_SOURCES = ['video', 'quiz', 'exchange', 'adjust'] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

/** JIS X 0401 codes, from `01` (Hokkaido) to `47` (Okinawa). */
export const PREFECTURES: readonly string[] = Array.from({ length: 47 }, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

export const HELD_TIME_KINDS = ['shift', 'training', 'offer'] as const;
export type HeldTimeKind = (typeof HELD_TIME_KINDS)[number];

export const PAYOUT_STATUSES = ['requested', 'processing', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const PAYOUT_KINDS = ['same_day', 'cash', 'payday'] as const;
export type PayoutKind = (typeof PAYOUT_KINDS)[number];

/** What staff must see to before a payout can go on. */
export const PAYOUT_HOLDS = ['account', 'tax', 'dispute'] as const;
export type PayoutHold = (typeof PAYOUT_HOLDS)[number];

export const PAY_STATUSES = ['ready', 'on_payday', 'requested', 'processing', 'paid'] as const;
export type PayStatus = (typeof PAY_STATUSES)[number];

export const AUTO_CONFIRM_MODES = ['off', 'regulars', 'all'] as const;
export type AutoConfirmMode = (typeof AUTO_CONFIRM_MODES)[number];
