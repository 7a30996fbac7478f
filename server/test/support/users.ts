import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import supertest from 'supertest';

import { sessions } from '../../src/database/schema/auth.js';
import type { PhotoPurpose } from '../../src/database/schema/photos.js';
import type { UserRow } from '../../src/database/schema/users.js';
import { SessionsService } from '../../src/modules/auth/sessions.service.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { server } from './test-server.js';

/** An HTTP client, anonymous unless it is given a token. */
export function createClient(token?: string, serverUrl = server.url) {
  const createMethod =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') => (path: string, body?: object) => {
      const request = supertest(serverUrl)[method](path).send(body);
      return token ? request.auth(token, { type: 'bearer' }) : request;
    };
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Creates a signed-in user with a complete profile, whose session never needs a further code. */
export async function createUser(columns: Partial<Omit<UserRow, 'email'>> = {}) {
  const email = createEmail();
  const { token, user } = await server.app.get(SessionsService).startSession(email, 'en');
  await server.database.executor
    .update(sessions)
    .set({ hasSecondFactor: true, freshUntil: new Date('2100-01-01') })
    .where(eq(sessions.userId, user.id));
  await server.app
    .get(UsersRepository)
    .updateUser(user.id, { displayName: 'Alex P.', phone: '+33639980000', ...columns });
  return { id: user.id, email, token, ...createClient(token) };
}

/** Opens another session for `user`, as a sign-in with an e-mailed code does. */
export async function signInAgain(user: TestUser, deviceName?: string) {
  const { token } = await server.app
    .get(SessionsService)
    .startSession(user.email, 'en', { deviceName });
  return { ...user, token, ...createClient(token) };
}

export function blockUser(blocker: TestUser, blockedUser: TestUser) {
  return blocker.put(`/me/blocked-users/${blockedUser.id}`).expect(204);
}

export function readEmailedCode(email: string) {
  return server.inbox.listMails(email)[0]!.subject.slice(0, 6);
}

export function createImage(width = 8, height = 6) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

export async function uploadPhoto(user: TestUser, purpose: PhotoPurpose): Promise<string> {
  const image = await createImage().toBuffer();
  const response = await user
    .post(`/photos?purpose=${purpose}`)
    .type('image/jpeg')
    .send(image)
    .expect(200);
  return response.body.id;
}
