import { expect, it } from 'vitest';

import { PhotosService } from '../../src/modules/photos/photos.service.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

const updateLocale = (user: TestUser) => user.put('/me/locale', { locale: 'fr' });

async function createRateLimitedUser() {
  const user = await createUser();
  await Promise.all(Array.from({ length: 120 }, () => updateLocale(user).expect(200)));
  return user;
}

it('names the limit of a JSON body over 100 kB', async () => {
  const user = await createUser();
  const { body } = await user.post('/tickets', { body: 'a'.repeat(100_000) });
  expect(body).toEqual({ code: 'payload_too_large', message: 'The body exceeds 100000 bytes.' });
});

it('names the limit of a place query over 200 characters', async () => {
  const user = await createUser();
  const { body } = await user.get('/places').query({ q: 'a'.repeat(201) });
  expect(body.fieldErrors).toEqual([{ field: 'q', code: 'too_long', limit: 200 }]);
});

it('names the limit of a page over 100 items', async () => {
  const user = await createUser();
  const { body } = await user.get('/shipments?limit=101');
  expect(body.fieldErrors).toEqual([{ field: 'limit', code: 'too_large', limit: 100 }]);
});

it('names the limit at the 121st write in a minute', async () => {
  const { body } = await updateLocale(await createRateLimitedUser());
  expect(body).toEqual({
    code: 'rate_limited',
    message: 'Limit writes_per_user allows 120 per 60 s.',
    retryAfterSeconds: expect.any(Number),
  });
});

it('lets a user read past the write limit', async () => {
  const user = await createRateLimitedUser();
  expect((await user.get('/me')).status).toBe(200);
});

it('names the limit at the 501st upload in a day', async () => {
  const user = await createUser();
  const upload = Buffer.from('An unreadable upload counts too.');
  const photos = server.app.get(PhotosService);
  await Promise.allSettled(
    Array.from({ length: 500 }, () => photos.storePhoto(user.id, 'chat', upload)),
  );
  const { body } = await user.post('/photos?purpose=chat').type('image/jpeg').send(upload);
  expect(body.message).toBe('Limit photos_per_user allows 500 per 86400 s.');
});
