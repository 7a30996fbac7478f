import { expect } from '@playwright/test';

import { getTicket, replyToTicket } from '@api/sdk.gen';
import { createPublishedParcel, createUser } from '../support/api';
import { answerTicket, createAgent, createTicket } from '../support/support-api';
import { test } from './support/back-office';

const REPLY = 'Your card is charged when you book.';

async function createQuestion() {
  const user = await createUser();
  const { id: ticketId } = await createTicket(user);
  const readTicket = async () =>
    (await getTicket({ client: user.client, path: { ticketId } })).data;
  return { user, ticketId, readTicket };
}

test('takes a question from the queue to a reply that reaches the user', async ({
  office,
  page,
}) => {
  const { user, readTicket } = await createQuestion();
  await office.openPage('tickets');

  await page.getByRole('searchbox').fill(user.email);
  await expect(page.locator('tbody tr')).toHaveText([/When is my card charged\?/]);
  await page.getByRole('link', { name: 'Payment question' }).click();
  await office.typeText('Reply to Alex P.', REPLY);
  await page.keyboard.press('Control+Enter');

  await expect
    .poll(readTicket)
    .toMatchObject({ status: 'answered', lastMessageBody: REPLY, unreadCount: 1 });
});

test('keeps an unsent reply across a reload', async ({ office, page }) => {
  await office.openPage(`tickets/${(await createQuestion()).ticketId}`);
  await office.typeText('Reply to', REPLY);

  await page.reload();

  await expect(page.getByRole('textbox')).toHaveValue(REPLY);
});

test('stores a reply once when it is sent again after a reload', async ({ office, page }) => {
  const { ticketId, readTicket } = await createQuestion();
  await office.openPage(`tickets/${ticketId}`);
  await page.getByRole('log').waitFor();
  await office.typeText('Reply to', REPLY);
  // The request reaches the server, and the page gets no answer.
  await page.route('**/messages', (route) => route.fetch(), { times: 1 });
  await office.pressButton('Send reply');
  await expect.poll(readTicket).toMatchObject({ status: 'answered' });

  await page.reload();
  await office.pressButton('Send reply');
  await page.getByText('Reply sent', { exact: true }).waitFor();

  expect((await readTicket()).unreadCount).toBe(1);
});

test('holds a reply back when another agent has answered meanwhile', async ({ office, page }) => {
  const { ticketId } = await createQuestion();
  await office.openPage(`tickets/${ticketId}`);
  await office.typeText('Reply to', REPLY);
  await answerTicket(await createAgent(), ticketId, 'At booking.');

  await office.pressButton('Send reply');

  await expect(page.getByText('Not sent: a new message arrived')).toBeVisible();
});

test('does not close a ticket whose user wrote while the dialog was open', async ({
  office,
  page,
}) => {
  const { user, ticketId } = await createQuestion();
  await office.openPage(`tickets/${ticketId}`);
  await page.route('**/close', async (route) => {
    await replyToTicket({ client: user.client, path: { ticketId }, body: { body: 'Wait!' } });
    await route.continue();
  });

  await office.runAction('Close ticket', 'Answered by phone.');

  await expect(page.getByRole('region', { name: 'Notifications' })).toContainText('Not closed');
});

test('returns to the filtered list by the breadcrumb', async ({ office, page }) => {
  await createQuestion();
  await office.openPage('tickets?status=all&topic=payment');
  await page.getByRole('link', { name: 'Payment question' }).first().click();

  await page.getByRole('navigation', { name: 'Breadcrumb' }).getByRole('link').click();

  await expect(page).toHaveURL('tickets?status=all&topic=payment');
});

test('lists a ticket under "Assigned to me" once the agent takes it', async ({ office, page }) => {
  await office.openPage(`tickets/${(await createQuestion()).ticketId}`);

  await office.pressButton('Assign to me');
  await page.getByText('Assigned to you', { exact: true }).waitFor();
  await page.goto('tickets?assignee=me');

  await expect(page.locator('tbody tr')).toHaveText([/Payment question/]);
});

test('closes a ticket with a reason', async ({ office }) => {
  const { ticketId, readTicket } = await createQuestion();
  await office.openPage(`tickets/${ticketId}`);

  await office.runAction('Close ticket', 'Answered by phone.');

  expect((await readTicket()).status).toBe('closed');
});

test('keeps the filters in the URL', async ({ office, page }) => {
  await office.openPage('tickets');

  await page.getByRole('radio', { name: 'Closed' }).click();
  await page.getByRole('combobox', { name: 'Topic' }).selectOption('Damage');
  await page.getByRole('searchbox').fill('sofa');

  await expect(page).toHaveURL('tickets?status=closed&topic=damage&q=sofa');
});

test('shows the 31st ticket on the second page', async ({ office, page }) => {
  const displayName = `Paging ${Date.now()}`;
  await Promise.all(
    Array.from({ length: 31 }, async () => createTicket(await createUser({ displayName }))),
  );
  await office.openPage(`tickets?q=${displayName}`);

  await office.pressButton('Next');

  await expect(page.locator('tbody tr')).toHaveCount(1);
});

test('shows markup in a name, a title and a message as text', async ({ office, page }) => {
  const markup = "<b>Zoé</b><img src=x> '; -- %";
  const sender = await createUser({ displayName: markup });
  const { parcelId } = await createPublishedParcel({ sender, form: { title: markup } });
  const ticket = await createTicket(sender, { parcelId, body: markup });

  await office.openPage(`tickets/${ticket.id}`);

  await expect(page.getByText(markup, { exact: true })).toHaveCount(3);
});
