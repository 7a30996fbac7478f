import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import pLimit from 'p-limit';
import sharp from 'sharp';

import { ApiError } from '../../common/errors/api-error.js';
import { assertWithinLimits, estimateDecoderBytes } from './photo-limits.js';
import type { PhotoSize } from './photos.schemas.js';
import { resizeImage } from './resize-image.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
/** More than any photo from the app needs, since it scales them down first. */
const MAX_IN_PROCESS_DECODER_BYTES = 16_000_000;
const RESIZE_PROCESS_PATH = path.join(import.meta.dirname, 'resize-process.js');
const RESIZE_PROCESS_TIMEOUT_MS = 30_000;

/** Bounds the decoders' memory, and leaves threads for file reads. */
const limitDecoding = pLimit(1);

export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  const metadata = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) {
    throwUnreadable();
  }
  assertWithinLimits(metadata);
  const isLarge = estimateDecoderBytes(metadata) > MAX_IN_PROCESS_DECODER_BYTES;
  const full = await limitDecoding(() =>
    isLarge ? resizeInChildProcess(upload) : resizeImage(upload, 'full'),
  ).catch(throwUnreadable);
  return { full, thumbnail: await resizeImage(full, 'thumbnail') };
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
  return (await execution).stdout;
}

export function throwUnreadable(): never {
  throw new ApiError(
    'photo_unreadable',
    `The body is not a valid image (${ACCEPTED_FORMATS.join(', ')}).`,
  );
}
