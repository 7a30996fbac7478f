import sharp from 'sharp';
import { expect, it } from 'vitest';

import { assertWithinLimits } from './photo-limits.js';

const createImage = () =>
  sharp({ create: { width: 16, height: 16, channels: 3, background: 'teal' } });

const IMAGES = {
  'baseline JPEG': createImage().jpeg({ chromaSubsampling: '4:4:4' }),
  'progressive 4:2:0 JPEG': createImage().jpeg({ progressive: true }),
  'progressive 4:4:4 JPEG': createImage().jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
  'progressive CMYK JPEG': createImage().toColourspace('cmyk').jpeg({ progressive: true }),
  PNG: createImage().png(),
  '16-bit PNG': createImage().toColourspace('rgb16').png(),
  WebP: createImage().webp({ lossless: true }),
};

async function readMetadata(encoding: keyof typeof IMAGES, width: number, height: number) {
  const metadata = await sharp(await IMAGES[encoding].toBuffer()).metadata();
  return { ...metadata, width, height };
}

it.each([
  ['baseline JPEG', 8160, 6120],
  ['baseline JPEG', 16_000, 3000],
  ['progressive 4:2:0 JPEG', 8160, 6120],
  ['progressive 4:4:4 JPEG', 5712, 4284],
  ['PNG', 1080, 30_000],
] as const)('accepts a %s of %i × %i', async (encoding, width, height) => {
  const metadata = await readMetadata(encoding, width, height);
  expect(() => assertWithinLimits(metadata)).not.toThrow();
});

it.each([
  ['progressive 4:4:4 JPEG', 5001, 5000],
  ['progressive CMYK JPEG', 5000, 4000],
  ['PNG', 8000, 5000],
  ['16-bit PNG', 5000, 4000],
  ['WebP', 8000, 5000],
] as const)('refuses a %s of %i × %i for its decoded size', async (encoding, width, height) => {
  const metadata = await readMetadata(encoding, width, height);
  expect(() => assertWithinLimits(metadata)).toThrow('exceeds 150000000 bytes once decoded');
});
