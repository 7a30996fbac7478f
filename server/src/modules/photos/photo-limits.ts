import type { Metadata } from 'sharp';

import { ApiError } from '../../common/errors/api-error.js';

const MAX_PIXEL_COUNT = 50_000_000;
/** Resizing buffers whole rows: a PNG of 1,000,000 × 50 pixels would take 1.8 GB. */
const MAX_WIDTH_PIXELS = 20_000;
/** Enough for a progressive JPEG of `MAX_PIXEL_COUNT` pixels, with a camera's chroma subsampling. */
const MAX_DECODER_BYTES = 150_000_000;

/** Bounds the memory that decoding takes, which a file's own size does not. */
export function assertWithinLimits(metadata: Metadata): void {
  const { width, height } = metadata;
  const createError = (limit: string): ApiError =>
    new ApiError('photo_too_large', `${width} × ${height} exceeds ${limit}.`);
  if (width * height > MAX_PIXEL_COUNT) {
    throw createError(`${MAX_PIXEL_COUNT} pixels`);
  }
  if (width > MAX_WIDTH_PIXELS) {
    throw createError(`a width of ${MAX_WIDTH_PIXELS} pixels`);
  }
  if (estimateDecoderBytes(metadata) > MAX_DECODER_BYTES) {
    throw createError(`${MAX_DECODER_BYTES} bytes once decoded`);
  }
}

export function estimateDecoderBytes(metadata: Metadata): number {
  return metadata.width * metadata.height * getDecoderBytesPerPixel(metadata);
}

function getDecoderBytesPerPixel(metadata: Metadata): number {
  const { format, depth, isProgressive, chromaSubsampling, channels } = metadata;
  if (format !== 'jpeg') {
    // The decoder can hold the whole image, as RGBA.
    return depth === 'ushort' ? 8 : 4;
  }
  // A baseline JPEG is streamed. A progressive one is held whole, at 2 bytes for each sample.
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return isProgressive ? 2 * samplesPerPixel : 0;
}
