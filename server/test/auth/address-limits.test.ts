import { beforeEach, expect, it, vi } from 'vitest';

import { computeHmac } from '../../src/common/secrets.js';
import { ServerConfig } from '../../src/config/server-config.js';
import { rateLimits } from '../../src/database/schema/rate-limits.js';
import { Mailer } from '../../src/integrations/mail/mailer.js';
import { SignInCodesRepository } from '../../src/modules/auth/sign-in-codes.repository.js';
import { setUseCount } from '../support/rate-limits.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createClient, createEmail } from '../support/users.js';

useTestServer();

beforeEach(async () => {
  await server.database.executor.delete(rateLimits);
  server.app.set('trust proxy', 1);
  vi.spyOn(server.app.get(Mailer), 'sendMail').mockResolvedValue();
});

/** Posts as the proxy in front of the server does for a client at `ipAddress`. */
function postFrom(ipAddress: string, path: string, email = createEmail()) {
  return createClient().post(path, { email, code: '000000' }).set('X-Forwarded-For', ipAddress);
}

/** Gives `email` an unexpired code that no guess matches, then sends a guess. */
async function sendWrongGuess(ipAddress: string, email: string) {
  const emailHmac = computeHmac(server.app.get(ServerConfig).hmacSecret, email);
  const createdAt = server.clock.now();
  const code = { emailHmac, codeHmac: '', clientId: null, guessCount: 0, createdAt };
  await server.app.get(SignInCodesRepository).replaceCode(code, createdAt);
  return postFrom(ipAddress, '/auth/verify', email);
}

it('refuses the 201st code in an hour to one address', async () => {
  await postFrom('192.0.2.1', '/auth/code').expect(204);
  await setUseCount('codes_per_ip', 199);
  await postFrom('192.0.2.1', '/auth/code').expect(204);
  const { body } = await postFrom('192.0.2.1', '/auth/code');
  expect(body.message).toBe('Limit codes_per_ip allows 200 per 3600 s.');
});

it('refuses the 1,001st guess in an hour from one address', async () => {
  await postFrom('192.0.2.1', '/auth/verify').expect(401);
  await setUseCount('guesses_per_ip', 1000);
  const { body } = await postFrom('192.0.2.1', '/auth/verify');
  expect(body.message).toBe('Limit guesses_per_ip allows 1000 per 3600 s.');
});

it('refuses a guess after 60 failures for one e-mail from other addresses', async () => {
  const email = createEmail();
  await sendWrongGuess('192.0.2.1', email);
  await setUseCount('failures_per_email', 60);
  const { body } = await sendWrongGuess('192.0.2.2', email);
  expect(body.message).toBe('Limit failures_per_email allows 60 per 86400 s.');
});

it('does not count guesses for an e-mail that has no unexpired code', async () => {
  const email = createEmail();
  await sendWrongGuess('192.0.2.1', email);
  await setUseCount('failures_per_email', 59);
  await advanceClock({ minutes: 10 });
  await postFrom('192.0.2.1', '/auth/verify', email).expect(401);
  expect((await sendWrongGuess('192.0.2.2', email)).body.code).toBe('wrong_sign_in_code');
});

it('does not let one address lock an e-mail for the others', async () => {
  const email = createEmail();
  for (let index = 0; index < 20; index += 1) {
    await sendWrongGuess('192.0.2.1', email);
  }
  await setUseCount('failures_per_email', 59);
  await postFrom('192.0.2.1', '/auth/verify', email).expect(429);
  expect((await sendWrongGuess('192.0.2.2', email)).body.code).toBe('wrong_sign_in_code');
});

it('ignores X-Forwarded-For when no proxy is trusted', async () => {
  server.app.set('trust proxy', 0);
  await postFrom('192.0.2.1', '/auth/code').expect(204);
  await setUseCount('codes_per_ip', 200);
  expect((await postFrom('192.0.2.2', '/auth/code')).status).toBe(429);
});
