import { expect, it } from 'vitest';

import { advanceClock, useTestServer } from '../support/test-server.js';
import { createClient, createUser } from '../support/users.js';

useTestServer();

it('refuses a request with no token', async () => {
  expect((await createClient().get('/me')).status).toBe(401);
});

it('refuses a token after sign-out', async () => {
  const user = await createUser();
  await user.delete('/auth/session').expect(204);
  expect((await user.get('/me')).status).toBe(401);
});

it('forbids HTTP caches to store the answers of a session', async () => {
  const user = await createUser();
  expect((await user.get('/me')).headers['cache-control']).toBe('no-store');
});

it('ends a session that is idle for 180 days', async () => {
  const user = await createUser();
  await advanceClock({ hours: 181 * 24 });
  expect((await user.get('/me')).status).toBe(401);
});

it('keeps a session that is used', async () => {
  const user = await createUser();
  await advanceClock({ hours: 100 * 24 });
  await user.get('/me');
  await advanceClock({ hours: 100 * 24 });
  expect((await user.get('/me')).status).toBe(200);
});
