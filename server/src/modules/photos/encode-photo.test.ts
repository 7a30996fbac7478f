import sharp from 'sharp';
import { afterEach, expect, it, vi } from 'vitest';

import { encodePhoto } from './encode-photo.js';

afterEach(() => {
  vi.unstubAllEnvs();
});

it('rejects with the error of a child process that cannot start, not with photo_unreadable', async () => {
  const image = sharp({ create: { width: 2500, height: 2000, channels: 3, background: 'teal' } });
  vi.stubEnv('NODE_OPTIONS', '--unknown-option');

  await expect(encodePhoto(await image.jpeg().toBuffer())).rejects.toThrow('--unknown-option');
});
