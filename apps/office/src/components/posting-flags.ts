export const POSTING_FLAGS = [
  'noExperienceOk',
  'dailyPayOk',
  'trainingRecommended',
  'adultsOnly',
  'featured',
] as const;
