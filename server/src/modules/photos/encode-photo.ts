import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../../common/errors/api-error.js';
import { assertWithinLimits } from './photo-limits.js';
import type { PhotoSize } from './photos.schemas.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 400 };

// Each decoding can take `MAX_DECODER_BYTES`, and a thread that file reads also need.
const limitDecoding = pLimit(1);
sharp.cache(false);

/** Re-encodes `upload` as upright JPEGs with no metadata, which could hold a GPS position. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const metadata = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) {
    throwUnreadable();
  }
  assertWithinLimits(metadata);
  const full = await limitDecoding(() => resizeImage(upload, 'full')).catch(throwUnreadable);
  return { full, thumbnail: await resizeImage(full, 'thumbnail') };
}

function resizeImage(image: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE_PIXELS[size], MAX_SIDE_PIXELS[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

export function throwUnreadable(): never {
  throw new ApiError(
    'photo_unreadable',
    `The body is not a valid image (${ACCEPTED_FORMATS.join(', ')}).`,
  );
}
