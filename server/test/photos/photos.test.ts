import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { useTestServer } from '../support/test-server.js';
import { createClient, createImage, createUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function uploadBytes(bytes: Buffer) {
  const owner = await createUser();
  const { body } = await owner.post('/photos?purpose=parcel').type('image/jpeg').send(bytes);
  return { owner, body };
}

async function readStoredMetadata(upload: Buffer, size = 'full') {
  const { owner, body } = await uploadBytes(upload);
  const response = await owner.get(`/photos/${body.id}?size=${size}`).expect(200);
  return sharp(response.body).metadata();
}

describe('an upload', () => {
  it('is turned upright by its EXIF orientation', async () => {
    const upload = await createImage(80, 60).withMetadata({ orientation: 6 }).toBuffer();
    expect(await readStoredMetadata(upload)).toMatchObject({ width: 60, height: 80 });
  });

  it('loses its GPS position', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '46/1 18/1 22/1' };
    const upload = await createImage().withExif({ IFD3: gpsTags }).toBuffer();
    expect((await sharp(upload).metadata()).exif).toBeDefined();
    expect((await readStoredMetadata(upload)).exif).toBeUndefined();
  });

  it.each([
    ['full', 1600],
    ['thumbnail', 400],
  ])('is reduced at size %s to %i pixels', async (size, expectedWidth) => {
    const upload = await createImage(2000, 100).toBuffer();
    expect((await readStoredMetadata(upload, size)).width).toBe(expectedWidth);
  });

  it.each([
    ['empty', ''],
    ['text', 'not an image'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
  ])('is refused when it is %s', async (_, content) => {
    expect((await uploadBytes(Buffer.from(content))).body.code).toBe('photo_unreadable');
  });

  it('is refused when it is truncated', async () => {
    const image = await createImage(400, 400).toBuffer();
    const { body } = await uploadBytes(image.subarray(0, image.length / 2));
    expect(body.code).toBe('photo_unreadable');
  });

  it('is refused over 10 MB', async () => {
    expect((await uploadBytes(Buffer.alloc(10_000_001))).body).toEqual({
      code: 'payload_too_large',
      message: 'The body exceeds 10000000 bytes.',
    });
  });

  it('is refused over 20,000 pixels wide', async () => {
    const upload = await createImage(20_001, 1).png().toBuffer();
    expect((await uploadBytes(upload)).body.code).toBe('photo_too_large');
  });

  it('is refused over 50 megapixels', async () => {
    const upload = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
    expect((await uploadBytes(upload)).body).toEqual({
      code: 'photo_too_large',
      message: '10000 × 5001 exceeds 50000000 pixels, or a width of 20000.',
    });
  });
});

describe('reading a photo', () => {
  it.each([
    ['avatar', 200],
    ['parcel', 200],
    ['chat', 404],
    ['handover', 404],
    ['claim', 404],
  ] as const)('with purpose %s answers another user %i', async (purpose, expectedStatus) => {
    const photoId = await uploadPhoto(await createUser(), purpose);
    const otherUser = await createUser();
    expect((await otherUser.get(`/photos/${photoId}`)).status).toBe(expectedStatus);
  });

  it('is allowed to an agent', async () => {
    const photoId = await uploadPhoto(await createUser(), 'claim');
    const agent = await createUser({ isAgent: true });
    expect((await agent.get(`/photos/${photoId}`)).status).toBe(200);
  });

  it('requires a session', async () => {
    const photoId = await uploadPhoto(await createUser(), 'parcel');
    expect((await createClient().get(`/photos/${photoId}`)).status).toBe(401);
  });
});
