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
