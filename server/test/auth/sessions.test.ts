import { expect, it } from 'vitest';

import { CLOSE_CODES } from '../../src/modules/realtime/socket-protocol.js';
import { connectUser } from '../support/sockets.js';
import { advanceClock, useTestServer } from '../support/test-server.js';
import { createUser, signInAgain } from '../support/users.js';

useTestServer();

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

it("lists the caller's devices, with the current one first", async () => {
  const user = await createUser();
  const phone = await signInAgain(user, 'Pixel 8');

  expect((await phone.get('/auth/sessions')).body.items).toMatchObject([
    { deviceName: 'Pixel 8', isCurrent: true },
    { deviceName: null, isCurrent: false },
  ]);
});

it('signs out every device but the caller', async () => {
  const otherDevice = await createUser();
  const owner = await signInAgain(otherDevice);

  await owner.delete('/auth/other-sessions').expect(204);

  expect([(await otherDevice.get('/me')).status, (await owner.get('/me')).status]).toEqual([
    401, 200,
  ]);
});

it('closes the socket of a device that another one signs out', async () => {
  const otherDevice = await createUser();
  const { closeCode } = await connectUser(otherDevice);

  await (await signInAgain(otherDevice)).delete('/auth/other-sessions').expect(204);

  expect(await closeCode).toBe(CLOSE_CODES.unauthenticated);
});
