import { formatYen } from '@single-shift/words';

export const GIFT_CODES = { ja: 'ギフトコード', en: 'Gift codes' };

export const giftCard = (faceYen: number) => ({
  ja: `${formatYen(faceYen)}のギフトカード`,
  en: `${formatYen(faceYen)} gift card`,
});

export const earned = (points: number) => ({
  ja: `${points}ポイント獲得しました。`,
  en: `You earned ${points} points.`,
});
