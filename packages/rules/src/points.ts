export const DAILY_POINT_CAP = 50;
/** A point is worth a yen, and cards come in multiples of this. */
export const POINTS_PER_CARD = 500;
export const CARD_DENOMINATIONS = [500, 1000, 3000, 5000];

export const EXCHANGE_STATUSES = ['pending', 'fulfilled', 'failed'] as const;
export type ExchangeStatus = (typeof EXCHANGE_STATUSES)[number];

export const MAX_VIDEO_MEGABYTES = 50;

/** A reward that would cross the daily cap is trimmed to it. */
export const cappedReward = (points: number, earnedToday: number): number =>
  Math.max(0, Math.min(points, DAILY_POINT_CAP - earnedToday));
