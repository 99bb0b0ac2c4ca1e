import type {
  ApplicationStatus,
  Category,
  EndCause,
  ExchangeStatus,
  Gender,
  PointSource,
  PostingStatus,
  StaffRole,
  StudentType,
  TrainingStatus,
  WorkStatus,
} from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';

export const CATEGORY_LABELS: Record<Category, Bilingual> = {
  bridal: { ja: 'ブライダル', en: 'Wedding' },
  hotel_banquet: { ja: 'ホテル宴会', en: 'Hotel banquet' },
  hotel_cleaning: { ja: '客室清掃', en: 'Room cleaning' },
  restaurant: { ja: 'レストラン', en: 'Restaurant' },
  cafe: { ja: 'カフェ', en: 'Cafe' },
  other: { ja: 'その他', en: 'Other' },
};

export const APPLICATION_STATUS_LABELS: Record<ApplicationStatus, Bilingual> = {
  applied: { ja: '応募中', en: 'Applied' },
  confirmed: { ja: '確定', en: 'Confirmed' },
  declined: { ja: '見送り', en: 'Declined' },
  withdrawn: { ja: '取り下げ', en: 'Withdrawn' },
  cancelled: { ja: 'キャンセル', en: 'Cancelled' },
  completed: { ja: '完了', en: 'Completed' },
  no_show: { ja: '無断欠勤', en: 'No-show' },
};

export const END_CAUSE_LABELS: Record<EndCause, Bilingual> = {
  worker: { ja: '本人の申し出', en: "At the worker's request" },
  agency: { ja: '事務局の判断', en: "The agency's decision" },
  expired: { ja: '回答期限切れ', en: 'Expired without an answer' },
  employer: { ja: '勤務先の都合', en: "The employer's reasons" },
  worker_absence: { ja: '本人の欠勤', en: "The worker's absence" },
  disaster: { ja: '災害', en: 'A disaster' },
};

export const POSTING_STATUS_LABELS: Record<PostingStatus, Bilingual> = {
  draft: { ja: '下書き', en: 'Draft' },
  open: { ja: '募集中', en: 'Open' },
  full: { ja: '満員', en: 'Full' },
  closed: { ja: '募集終了', en: 'Closed' },
};

export const GENDER_LABELS: Record<Gender, Bilingual> = {
  female: { ja: '女性', en: 'Female' },
  male: { ja: '男性', en: 'Male' },
  other: { ja: 'その他', en: 'Other' },
};

export const STUDENT_TYPE_LABELS: Record<StudentType, Bilingual> = {
  highschool: { ja: '高校生', en: 'High-school student' },
  university: { ja: '大学生・専門学校生', en: 'University or college student' },
  none: { ja: '学生ではない', en: 'Not a student' },
};

export const WORK_STATUS_LABELS: Record<WorkStatus, Bilingual> = {
  unrestricted: { ja: '日本国籍・永住者など', en: 'Citizen or permanent resident' },
  hour_limited: { ja: '留学・家族滞在（週28時間）', en: 'Student or dependant visa (28 h a week)' },
  other_visa: { ja: 'その他の在留資格', en: 'Another visa' },
};

export const STAFF_ROLE_LABELS: Record<StaffRole, Bilingual> = {
  coordinator: { ja: 'コーディネーター', en: 'Coordinator' },
  payroll: { ja: '給与担当', en: 'Payroll' },
  admin: { ja: '管理者', en: 'Admin' },
};

export const POINT_SOURCE_LABELS: Record<PointSource, Bilingual> = {
  video: { ja: '動画', en: 'Video' },
  quiz: { ja: 'クイズ', en: 'Quiz' },
  exchange: { ja: 'ギフト交換', en: 'Gift card exchange' },
  adjust: { ja: '事務局による調整', en: 'Adjustment by the agency' },
};

export const TRAINING_STATUS_LABELS: Record<TrainingStatus, Bilingual> = {
  booked: { ja: '予約済み', en: 'Booked' },
  cancelled: { ja: 'キャンセル', en: 'Cancelled' },
  attended: { ja: '受講済み', en: 'Attended' },
};

export const EXCHANGE_STATUS_LABELS: Record<ExchangeStatus, Bilingual> = {
  pending: { ja: 'コード待ち', en: 'Pending' },
  fulfilled: { ja: '交換済み', en: 'Fulfilled' },
  failed: { ja: 'ポイント返却済み', en: 'Refunded' },
};
