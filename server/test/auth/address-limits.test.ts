import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it, vi } from 'vitest';

import { computeHmac } from '../../src/common/secrets.js';
import { ServerConfig } from '../../src/config/server-config.js';
import { Mailer } from '../../src/integrations/mail/mailer.js';
import { SignInService } from '../../src/modules/auth/sign-in.service.js';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import { server, useTestServer } from '../support/test-server.js';
import { createClient } from '../support/users.js';

useTestServer();

beforeEach(() => {
  server.app.set('trust proxy', 1);
  vi.spyOn(server.app.get(Mailer), 'sendMail').mockResolvedValue();
});

const buildForm = (email = `${randomUUID()}@example.com`) =>
  ({ email, code: '000000', locale: 'en' }) as const;

/** Posts as the proxy in front of the server does for a client at `ipAddress`. */
function postFrom(ipAddress: string, path: string, email?: string) {
  return createClient().post(path, buildForm(email)).set('X-Forwarded-For', ipAddress);
}

function repeatCall(
  callCount: number,
  call: (signIn: SignInService, index: number) => Promise<unknown>,
) {
  const signIn = server.app.get(SignInService);
  return Promise.allSettled(Array.from({ length: callCount }, (_, index) => call(signIn, index)));
}

/** Gives `form.email` a live code before each wrong guess. */
async function guessLiveCodes(
  form: ReturnType<typeof buildForm>,
  guessCount: number,
  getIpAddress: (index: number) => string,
) {
  const emailHmac = computeHmac(server.app.get(ServerConfig).hmacSecret, form.email);
  const createdAt = server.clock.now();
  const code = { emailHmac, codeHmac: '', clientId: null, guessCount: 0, createdAt };
  for (let index = 0; index < guessCount; index += 1) {
    await server.app.get(SignInCodesRepository).replaceCode(code, createdAt);
    await repeatCall(1, (signIn) => signIn.verifyCode(form, getIpAddress(index)));
  }
}

it('refuses the 201st code in an hour to one address', async () => {
  await repeatCall(199, (signIn) => signIn.sendCode(buildForm(), '192.0.2.1'));
  await postFrom('192.0.2.1', '/auth/code').expect(204);
  const { body } = await postFrom('192.0.2.1', '/auth/code');
  expect(body.message).toBe('Limit codes_per_ip allows 200 per 3600 s.');
});

it('refuses the 1,001st guess in an hour from one address', async () => {
  const form = buildForm();
  await repeatCall(1000, (signIn) => signIn.verifyCode(form, '192.0.2.2'));
  const { body } = await postFrom('192.0.2.2', '/auth/verify');
  expect(body.message).toBe('Limit guesses_per_ip allows 1000 per 3600 s.');
});

it('refuses a guess after 60 failures for one e-mail from different addresses', async () => {
  const form = buildForm();
  await guessLiveCodes(form, 60, (index) => `198.51.100.${index}`);
  const { body } = await postFrom('192.0.2.3', '/auth/verify', form.email);
  expect(body.message).toBe('Limit failures_per_email allows 60 per 86400 s.');
});

it('does not count guesses for an e-mail that has no live code', async () => {
  const form = buildForm();
  await repeatCall(60, (signIn, index) => signIn.verifyCode(form, `198.51.100.${index}`));
  await postFrom('192.0.2.7', '/auth/code', form.email).expect(204);
  const { body } = await postFrom('192.0.2.7', '/auth/verify', form.email);
  expect(body.code).toBe('wrong_sign_in_code');
});

it('does not let one address lock an e-mail for the others', async () => {
  const form = buildForm();
  await guessLiveCodes(form, 70, () => '192.0.2.4');
  expect((await postFrom('192.0.2.5', '/auth/verify', form.email)).status).toBe(401);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  server.app.set('trust proxy', 0);
  const form = buildForm();
  await guessLiveCodes(form, 20, () => '127.0.0.1');
  expect((await postFrom('192.0.2.6', '/auth/verify', form.email)).status).toBe(429);
});
