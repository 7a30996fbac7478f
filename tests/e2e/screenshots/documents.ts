import { cancelParcel } from '@api/sdk.gen';
import {
  API_URL,
  createBookedParcel,
  createCompletedParcel,
  createUser,
  signInUser,
} from '../../support/api';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { test } from '../support/preview';

test('statements @main', async ({ app }) => {
  await app.openApp(await signInUser('karim@hayon.test'), 'wallet');
  await pressRow(app, 'statements.title');
  await captureWithText(app, 'statements.average', 'statements');

  await app.page.getByRole('button', { name: /€/ }).last().click();
  await app.captureScreen('statements-month');
});

test('statements before the first delivery', async ({ app }) => {
  await app.openApp(await createUser(), 'wallet');
  await pressRow(app, 'statements.title');
  await captureWithText(app, 'statements.empty', 'statements-empty');
});

test('invoices @main', async ({ app }) => {
  const sender = await createUser({ accountType: 'professional' });
  await createCompletedParcel({
    sender,
    form: { title: 'Oak dresser', suggestedPriceCents: 7500 },
  });
  const { path } = await createBookedParcel({ sender });
  const body = { expectedRefundCents: 8600, reason: 'My plans changed' };
  await cancelParcel({ client: sender.client, path, body });
  await openAccountTab(app, sender);
  await pressRow(app, 'invoices.title');
  await captureWithText(app, 'invoices.billing.title', 'invoices');

  await pressRow(app, 'invoices.billing.title');
  await app.typeText('invoices.billing.companyName', 'Atelier Roux');
  await app.captureScreen('billing-details');
});

test('invoices before the first booking', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'invoices.title');
  await captureWithText(app, 'invoices.empty', 'invoices-empty');
});

test('help topics @main', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'account.menu.support');
  await pressRow(app, 'help.topics.damage.question');
  await captureWithText(app, 'help.topics.damage.answer', 'support-help-topic');
});

test('list of legal pages @main', async ({ app }) => {
  await openAccountTab(app, await createUser());
  await pressRow(app, 'legal.title');
  await captureWithText(app, 'legal.pages.notice', 'legal');
});

test('legal page @main', async ({ app, page, locale }) => {
  await page.goto(`${API_URL}/legal/cover?lang=${locale?.slice(0, 2)}`);
  await app.captureScreen('legal-page-cover');
});
