import type { Category } from './vocabulary.ts';

export const TRAINING_STATUSES = ['booked', 'cancelled', 'attended'] as const;
export type TrainingStatus = (typeof TRAINING_STATUSES)[number];

const WEDDING_AND_HOTEL: readonly Category[] = ['bridal', 'hotel_banquet', 'hotel_cleaning'];

/** `experience` holds the worker's own tags and the categories that they have worked or trained in. */
export const categoriesToTrainFor = (experience: readonly string[]): Category[] =>
  WEDDING_AND_HOTEL.filter((category) => !experience.includes(category));
