import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

import { ApiError } from '../../common/errors/api-error.js';
import type { PhotoSize } from './photos.schemas.js';
import { resizeImage, UNREADABLE_EXIT_CODE } from './resize-image.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 50_000_000;
/** Resizing buffers whole rows: a PNG of 1,000,000 × 50 pixels would take 1.8 GB. */
const MAX_WIDTH_PIXELS = 20_000;
/** More than any photo from the app has, since it scales them down first. */
const MAX_IN_PROCESS_PIXEL_COUNT = 4_000_000;
const RESIZE_PROCESS_PATH = path.join(import.meta.dirname, 'resize-process.js');
const RESIZE_PROCESS_TIMEOUT_MS = 30_000;

// These bound the decoders' memory and leave threads for file reads. A large photo delays no small one.
const limitSmallPhotos = pLimit(1);
const limitLargePhotos = pLimit(1);

export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const metadata = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) {
    throwUnreadable();
  }
  assertWithinLimits(metadata);
  const full =
    metadata.width * metadata.height > MAX_IN_PROCESS_PIXEL_COUNT
      ? await limitLargePhotos(resizeInChildProcess, upload)
      : await limitSmallPhotos(resizeImage, upload, 'full').catch(throwUnreadable);
  return { full, thumbnail: await resizeImage(full, 'thumbnail') };
}

/** Bounds the memory that decoding takes, which a file's own size does not. */
function assertWithinLimits({ width, height }: Metadata): void {
  if (width * height > MAX_PIXEL_COUNT || width > MAX_WIDTH_PIXELS) {
    throw new ApiError(
      'photo_too_large',
      `${width} × ${height} exceeds ${MAX_PIXEL_COUNT} pixels, or a width of ${MAX_WIDTH_PIXELS}.`,
    );
  }
}

/** glibc keeps about 50 MB of a decoder's freed buffers for each thread, until the process exits. */
async function resizeInChildProcess(upload: Buffer): Promise<Buffer> {
  const execution = promisify(execFile)(process.execPath, [RESIZE_PROCESS_PATH], {
    encoding: 'buffer',
    maxBuffer: Infinity,
    timeout: RESIZE_PROCESS_TIMEOUT_MS,
  });
  // The write fails only when the child has exited, which also rejects `execution`.
  execution.child.stdin?.on('error', () => undefined).end(upload);
  try {
    return (await execution).stdout;
  } catch (error) {
    if ((error as ExecFileException).code === UNREADABLE_EXIT_CODE) {
      throwUnreadable();
    }
    throw error;
  }
}

export function throwUnreadable(): never {
  throw new ApiError(
    'photo_unreadable',
    `The body is not a valid image (${ACCEPTED_FORMATS.join(', ')}).`,
  );
}
