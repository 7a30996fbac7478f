import { expect } from '@playwright/test';

import { endSession, getAccount } from '@api/sdk.gen';
import { createUser, devApi, readSignInCode } from '../support/api';
import { createAgent } from '../support/support-api';
import { test } from './support/back-office';

test('opens the requested page after both codes', async ({ office, page }) => {
  const { email } = await createAgent();
  await page.goto('disputes');

  await office.typeText('E-mail', email);
  await office.pressButton('Send me a code');
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
  await office.typeText('Code', await readSignInCode(email));
  await office.pressButton('Sign in');
  const key = (await page.getByRole('code').innerText()).replaceAll(' ', '');
  const { data: code } = await devApi.get('/authenticator-code', {
    params: { key },
    responseType: 'text',
  });
  await office.typeText('Authenticator code', code);
  await office.pressButton('Continue');

  await expect(page.getByRole('heading', { name: 'Disputes' })).toBeVisible();
});

test('refuses a user who is not an agent', async ({ office, page }) => {
  await office.openPage('tickets', await createUser());

  await expect(page.getByRole('heading')).toHaveText('For support agents only');
});

test('returns to sign-in when the session has ended', async ({ office, page }) => {
  const agent = await createAgent();
  await endSession({ client: agent.client });

  await office.openPage('tickets', agent);

  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('ends the session on the server at sign-out', async ({ office, page }) => {
  const agent = await createAgent();
  await office.openPage('payments', agent);

  await office.pressButton('Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();

  await expect(getAccount({ client: agent.client })).rejects.toMatchObject({ status: 401 });
});
