import type { StaffPosting } from '@single-shift/api-client';
import { sumOf } from '@single-shift/rules';

/** How full some postings are together. */
export const fillOf = (postings: StaffPosting[]) => ({
  slots: sumOf(postings, ({ slots }) => slots),
  confirmed: sumOf(postings, ({ filled, waitingCount }) => filled - waitingCount),
  waiting: sumOf(postings, ({ waitingCount }) => waitingCount),
  free: sumOf(postings, ({ status, slots, filled }) => (status === 'open' ? slots - filled : 0)),
});

export const FILL_LABELS = {
  confirmed: { ja: '確定', en: 'Confirmed' },
  waiting: { ja: '回答待ち', en: 'Waiting' },
  free: { ja: '空き', en: 'Free' },
};
