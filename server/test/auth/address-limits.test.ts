import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it, vi } from 'vitest';

import { Mailer } from '../../src/integrations/mail/mailer.js';
import { SignInService } from '../../src/modules/auth/sign-in.service.js';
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
  await repeatCall(60, (signIn, index) => signIn.verifyCode(form, `198.51.100.${index}`));
  const { body } = await postFrom('192.0.2.3', '/auth/verify', form.email);
  expect(body.message).toBe('Limit failures_per_email allows 60 per 86400 s.');
});

it('does not let one address lock an e-mail for the others', async () => {
  const form = buildForm();
  await repeatCall(70, (signIn) => signIn.verifyCode(form, '192.0.2.4'));
  expect((await postFrom('192.0.2.5', '/auth/verify', form.email)).status).toBe(401);
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  server.app.set('trust proxy', 0);
  const form = buildForm();
  await repeatCall(20, (signIn) => signIn.verifyCode(form, '127.0.0.1'));
  expect((await postFrom('192.0.2.6', '/auth/verify', form.email)).status).toBe(429);
});
