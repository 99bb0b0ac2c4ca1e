import { MAX_PHOTO_MEGAPIXELS } from '@single-shift/rules';
import sharp from 'sharp';
import { invalidField } from '../../../platform/problem.ts';

/** Enough to read the small print of a card. */
const LONGEST_SIDE_PIXELS = 2000;

// Uploads reach only the decoders of what phones take, and leave nothing in libvips's cache.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.cache(false);

function unreadable(): never {
  throw invalidField('photo', { code: 'not_an_image' });
}

/** An upright JPEG of a photo's pixels, with none of its metadata, such as where it was taken. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) unreadable();
  // Many phones write harmless oddities that a strict decoder warns of.
  const photo = sharp(upload, { limitInputPixels: false, failOn: 'error' });

  const { width, height } = await photo.metadata().catch(unreadable);
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1_000_000) {
    throw invalidField('photo', { code: 'too_many_pixels', maximum: MAX_PHOTO_MEGAPIXELS });
  }
  return photo
    .autoOrient()
    .resize(LONGEST_SIDE_PIXELS, LONGEST_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(unreadable);
}
