export const DOC_TYPES = [
  'driver_license',
  'my_number_card',
  'passport',
  'residence_card',
] as const;
export type DocType = (typeof DOC_TYPES)[number];

export const PHOTO_SIDES = ['front', 'back', 'selfie'] as const;
export type PhotoSide = (typeof PHOTO_SIDES)[number];

/** The back of a My Number card shows the number, which the My Number Act forbids us to collect. */
export const SIDES_NEEDED: Record<DocType, readonly PhotoSide[]> = {
  driver_license: PHOTO_SIDES,
  residence_card: PHOTO_SIDES,
  passport: ['front', 'selfie'],
  my_number_card: ['front', 'selfie'],
};

export const MAX_PHOTO_MEGABYTES = 15;
export const MAX_PHOTO_MEGAPIXELS = 100;
