import type { Ties } from '@single-shift/rules';
import type { Bilingual } from './bilingual.ts';
import { formatYen } from './format.ts';

const TIE_WORDS: Record<keyof Ties, (figure: number) => Bilingual> = {
  confirmedShifts: (count) => ({
    ja: `確定したシフトが${count}件あります。勤務を終えるか、キャンセルしてください。`,
    en: `You have ${count} confirmed ${count === 1 ? 'shift' : 'shifts'} to work or cancel first.`,
  }),
  unpaidYen: (yen) => ({
    ja: `未払いの給与が${formatYen(yen)}あります。受け取ってから退会してください。`,
    en: `You are still owed ${formatYen(yen)}, which must be paid first.`,
  }),
  pendingPayouts: () => ({
    ja: '振込の手続き中です。入金をお待ちください。',
    en: 'A payout is under way, and must arrive first.',
  }),
  pendingExchanges: () => ({
    ja: 'ギフト交換の手続き中です。コードが届くまでお待ちください。',
    en: 'A gift card exchange is waiting for its code.',
  }),
};

export const describeTie = (tie: keyof Ties, ties: Ties): Bilingual => TIE_WORDS[tie](ties[tie]);
