import { describe, expect, it } from 'vitest';

import { postAsAgent } from '../support/back-office.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import {
  createEmail,
  createUser,
  readEmailedCode,
  signInAgain,
  type TestUser,
} from '../support/users.js';
import { setPayoutAccount } from '../support/wallets.js';

useTestServer();

async function createSession({ ageHours }: { ageHours: number }) {
  const user = await signInAgain(await createUser());
  await advanceClock({ hours: ageHours });
  return user;
}

async function enterFreshCode(user: TestUser) {
  await user.post('/auth/fresh-code').expect(204);
  await user.post('/auth/fresh-code/verify', { code: readEmailedCode(user.email) }).expect(204);
}

async function changeEmail(user: TestUser, email: string) {
  await user.post('/me/email/code', { email }).expect(204);
  return user.put('/me/email', { email, code: readEmailedCode(email) });
}

describe.each([
  ['an e-mail change', (user: TestUser) => user.post('/me/email/code', { email: createEmail() })],
  [
    'a payout account',
    (user: TestUser) =>
      user.put('/wallet/payout-account', { accountToken: createGatewayToken(), last4: '0189' }),
  ],
])('%s', (_, sendChange) => {
  it('needs no code from a session under 24 hours old', async () => {
    expect((await sendChange(await createSession({ ageHours: 23 }))).ok).toBe(true);
  });

  it('needs a code from an older session', async () => {
    const { body } = await sendChange(await createSession({ ageHours: 24 }));
    expect(body.code).toBe('fresh_code_required');
  });

  it('is accepted after the code', async () => {
    const user = await createSession({ ageHours: 24 });
    await enterFreshCode(user);
    expect((await sendChange(user)).ok).toBe(true);
  });

  it('needs another code 15 minutes later', async () => {
    const user = await createSession({ ageHours: 24 });
    await enterFreshCode(user);
    await advanceClock({ minutes: 15 });
    expect((await sendChange(user)).body.code).toBe('fresh_code_required');
  });
});

describe('a fresh code', () => {
  it('does not work on another device', async () => {
    const owner = await signInAgain(await createUser());
    const otherDevice = await signInAgain(owner);
    await advanceClock({ hours: 24 });
    await owner.post('/auth/fresh-code').expect(204);

    const code = readEmailedCode(owner.email);

    expect((await otherDevice.post('/auth/fresh-code/verify', { code })).status).toBe(401);
  });

  it('does not sign in', async () => {
    const user = await createSession({ ageHours: 24 });
    await user.post('/auth/fresh-code').expect(204);

    const form = { email: user.email, code: readEmailedCode(user.email) };

    expect((await user.post('/auth/verify', form)).status).toBe(401);
  });
});

describe('changing the e-mail', () => {
  it('makes the new address sign in to the same account', async () => {
    const [user, email] = [await createUser(), createEmail()];
    await changeEmail(user, email);

    const session = await signInAgain({ ...user, email });

    expect((await session.get('/me')).body.id).toBe(user.id);
  });

  it('tells the old address', async () => {
    const [user, email] = [await createUser(), createEmail()];

    await changeEmail(user, email);
    await runJobs();

    expect(server.inbox.listMails(user.email)[0]?.text).toContain(`now sign in with ${email}`);
  });

  it('is refused with the code of another address', async () => {
    const [user, email] = [await createUser(), createEmail()];
    await user.post('/me/email/code', { email }).expect(204);

    const form = { email: createEmail(), code: readEmailedCode(email) };

    expect((await user.put('/me/email', form)).status).toBe(401);
  });

  it("refuses another account's address once its code is proven", async () => {
    const { body } = await changeEmail(await createUser(), (await createUser()).email);
    expect(body.code).toBe('email_taken');
  });

  it('names the current address as a field error', async () => {
    const user = await createUser();
    const { body } = await user.post('/me/email/code', { email: user.email.toUpperCase() });
    expect(body.fieldErrors).toEqual([{ field: 'email', code: 'same_email' }]);
  });

  it('is refused to a suspended user', async () => {
    const user = await createUser();
    await postAsAgent(`users/${user.id}/suspend`);
    const { body } = await user.post('/me/email/code', { email: createEmail() });
    expect(body.code).toBe('account_suspended');
  });
});

describe('deleting the account', () => {
  async function replacePayoutAccount() {
    const user = await createUser();
    await setPayoutAccount(user);
    await setPayoutAccount(user);
    return user;
  }

  it('is refused during the hold on a replaced payout account', async () => {
    const user = await replacePayoutAccount();
    expect((await user.delete('/me')).body.code).toBe('deletion_on_hold');
  });

  it('is accepted after that hold', async () => {
    const user = await replacePayoutAccount();
    await advanceClock({ hours: 48 });
    expect((await user.delete('/me')).status).toBe(204);
  });

  it("tells the user's other devices why their session has ended", async () => {
    const user = await createUser();
    const tablet = await signInAgain(user);

    await user.delete('/me').expect(204);

    expect((await tablet.get('/me')).body).toMatchObject({
      code: 'unauthenticated',
      isAccountDeleted: true,
    });
  });
});
