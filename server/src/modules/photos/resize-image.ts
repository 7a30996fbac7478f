import sharp from 'sharp';

import type { PhotoSize } from './photos.schemas.js';

/** With it, `resize-process.ts` reports an image that `resizeImage` rejects. It is `EX_DATAERR`. */
export const UNREADABLE_EXIT_CODE = 65;

const MAX_SIDE_PIXELS: Record<PhotoSize, number> = { full: 1600, thumbnail: 400 };

sharp.cache(false);

/** Returns an upright JPEG with no metadata, which could hold a GPS position. */
export function resizeImage(image: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(MAX_SIDE_PIXELS[size], MAX_SIDE_PIXELS[size], {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}
