import { beforeEach, describe, expect, it, vi } from 'vitest';

import { signInCodes } from '../../src/database/schema/auth.js';
import { Mailer } from '../../src/integrations/mail/mailer.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createClient, createEmail, createUser, readEmailedCode } from '../support/users.js';

useTestServer();

let email: string;
beforeEach(() => {
  email = createEmail();
});

const requestCode = (body: object = {}) => createClient().post('/auth/code', { email, ...body });
const verifyCode = (code: string, body: object = {}) =>
  createClient().post('/auth/verify', { email, code, ...body });

async function receiveCode() {
  await requestCode().expect(204);
  return readEmailedCode(email);
}

async function submitWrongCodes(code: string, guessCount: number) {
  for (let index = 0; index < guessCount; index += 1) {
    await verifyCode(code === '000000' ? '000001' : '000000').expect(401);
  }
}

describe('requesting a code', () => {
  it('e-mails it in the requested language', async () => {
    await requestCode({ locale: 'fr' });
    expect(server.inbox.listMails(email)[0]?.subject).toMatch(/^\d{6} est votre code Hayon$/);
  });

  it('does not store it in clear', async () => {
    const code = await receiveCode();
    expect(JSON.stringify(await server.database.executor.select().from(signInCodes))).not.toContain(
      code,
    );
  });

  it('answers a known e-mail as it does an unknown one', async () => {
    const known = await requestCode({ email: (await createUser()).email });
    const unknown = await requestCode();
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('names an invalid e-mail', async () => {
    const { body } = await requestCode({ email: 'camille@' }).expect(400);
    expect(body.fieldErrors).toEqual([{ field: 'email', code: 'invalid_email' }]);
  });

  it('gives a wait time for a second request within a minute', async () => {
    await requestCode();
    await advanceClock({ seconds: 20 });
    const { body } = await requestCode().expect(429);
    expect(body.retryAfterSeconds).toBe(40);
  });

  it('refuses the 11th request in an hour', async () => {
    for (let index = 0; index < 10; index += 1) {
      await verifyCode(await receiveCode());
    }
    expect((await requestCode()).status).toBe(429);
  });

  it('allows an immediate retry after mail_unavailable', async () => {
    vi.spyOn(server.app.get(Mailer), 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    expect((await requestCode()).body.code).toBe('mail_unavailable');
    expect((await requestCode()).status).toBe(204);
  });
});

describe('verifying a code', () => {
  it('returns a token that opens the new account', async () => {
    const { body } = await verifyCode(await receiveCode()).expect(200);
    expect((await createClient(body.token).get('/me')).body).toMatchObject({
      email,
      isProfileComplete: false,
    });
  });

  it('ignores the case and padding of the e-mail', async () => {
    const first = await verifyCode(await receiveCode());
    const second = await verifyCode(await receiveCode(), { email: ` ${email.toUpperCase()} ` });
    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('accepts a code pasted with a space', async () => {
    const code = await receiveCode();
    expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
  });

  it('accepts a code only once', async () => {
    const code = await receiveCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await receiveCode();
    await advanceClock({ minutes: 10 });
    expect((await verifyCode(code)).body.code).toBe('sign_in_code_expired');
  });

  it('refuses the right code after 5 wrong guesses', async () => {
    const code = await receiveCode();
    await submitWrongCodes(code, 5);
    expect((await verifyCode(code)).body.code).toBe('sign_in_code_expired');
  });

  it('refuses a fresh code after 20 failures from one address', async () => {
    for (let index = 0; index < 4; index += 1) {
      await submitWrongCodes(await receiveCode(), 5);
      await advanceClock({ minutes: 1 });
    }
    expect((await verifyCode(await receiveCode())).status).toBe(429);
  });
});
