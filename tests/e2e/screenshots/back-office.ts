import * as api from '@api/sdk.gen';
import { createBookedParcel, createUser, readSignInCode, uploadPhoto } from '../../support/api';
import { openConversation, sendMessage } from '../../support/chat';
import {
  answerTicket,
  createAgent,
  createDisputedParcel,
  createTicket,
} from '../../support/support-api';
import { test } from '../support/back-office';
import { createLockedParcel, createRefusedPayout } from '../support/back-office-data';

test.skip(({ locale }) => locale === 'fr-FR', 'The back office is in English only.');

test('back office sign-in', async ({ office, page }) => {
  const user = await createUser();
  await page.goto('./');
  await office.captureScreen('sign-in');

  await office.typeText('E-mail', user.email);
  await office.pressButton('Send me a code');
  await office.typeText('Code', '000000');
  await office.pressButton('Sign in');
  await page.getByRole('alert').waitFor();
  await office.captureScreen('sign-in-wrong-code');

  await office.openPage('', user);
  await office.captureScreen('not-an-agent');
});

test('back office second factor @main', async ({ office, page }) => {
  const { email } = await createAgent();
  await page.goto('./');
  await office.typeText('E-mail', email);
  await office.pressButton('Send me a code');
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
  await office.typeText('Code', await readSignInCode(email));
  await office.pressButton('Sign in');
  await page.getByRole('code').waitFor();
  await office.captureScreen('second-factor-enrolment');

  // A second sign-in would wait a minute for its code, so this answers as for an enrolled agent.
  await page.route('**/second-factor', (route) =>
    route.fulfill({ json: { isVerified: false, enrolment: null } }),
  );
  await page.reload();
  await page.getByRole('heading', { name: 'One more code' }).waitFor();
  await office.typeText('Authenticator code', '000000');
  await office.pressButton('Continue');
  await page.getByRole('alert').waitFor();
  await office.captureScreen('second-factor-wrong-code');
});

test('back office dispute @main', async ({ office, page }) => {
  const parcel = await createDisputedParcel();
  const conversationId = await openConversation(parcel);
  await sendMessage(parcel.sender, conversationId, 'The armrest is torn. Did something happen?');
  await sendMessage(parcel.driver, conversationId, 'Sorry, a strap may have rubbed against it.');
  await office.openPage(`disputes/${parcel.parcelId}`);
  await office.fillDecision('Split', { Refund: '20.00', 'Cover claim': '300.00' });
  await page.getByText('320.00').waitFor();
  await office.captureScreen('dispute');

  await office.pressButton('Enlarge: Claim photo');
  await office.captureScreen('dispute-photo');
  await office.pressButton('Close');

  await office.selectTab('Their chat');
  await office.typeText('Refund', '75');
  await page.getByRole('alert').waitFor();
  await office.captureScreen('dispute-chat-and-refused-amount');

  await office.typeText('Refund', '20');
  await office.pressButton('Settle dispute');
  await page.getByRole('dialog').waitFor();
  await office.captureScreen('dispute-confirmation');

  await office.pressButton('Confirm and settle');
  await office.selectTab('Thread with sender');
  await office.captureScreen('dispute-settled');
});

test('back office ticket', async ({ office }) => {
  const agent = await createAgent();
  const { sender, parcelId } = await createBookedParcel();
  const { id: ticketId } = await createTicket(sender, {
    parcelId,
    body: 'Hello, 86 € left my account this morning, but the sofa is only collected next week. Is that normal?',
  });
  await answerTicket(
    agent,
    ticketId,
    'Hello Camille. Yes: we charge your card when you book and hold the money. Karim is only paid after the delivery.',
  );
  await api.replyToTicket({
    client: sender.client,
    path: { ticketId },
    body: { body: 'Thank you. And if he doesn’t come?' },
  });

  await office.openPage(`tickets/${ticketId}`, agent);
  await office.typeText('Reply to', 'Then you cancel in the app and get all 86 € back.');
  await office.captureScreen('ticket');

  await office.runAction('Close ticket', 'Answered by phone.');
  await office.selectTab('Agent actions');
  await office.captureScreen('ticket-closed');
});

test('back office moderation: unread thread and refused claim', async ({ office, page }) => {
  const { driver, parcelId, path } = await createDisputedParcel();
  const { ticketId } = (await api.getDispute({ client: driver.client, path })).data;
  await api.replyToTicket({
    client: driver.client,
    path: { ticketId },
    body: { body: 'It was already torn.', photoId: await uploadPhoto(driver, 'claim') },
  });
  await office.openPage(`disputes/${parcelId}`);
  await office.fillDecision('Pay the driver', {});
  await page.getByRole('tab', { name: 'unread' }).waitFor();
  await office.captureScreen('dispute-unread');

  await office.selectTab('Thread with driver');
  await page.getByText('It was already torn.').waitFor();
  await office.pressButton('Settle dispute');
  await page.getByText('is refused').waitFor();
  await office.captureScreen('dispute-claim-refused');
});

test('back office moderation: report', async ({ office, page }) => {
  const parcel = await createBookedParcel();
  const conversationId = await openConversation(parcel);
  await sendMessage(parcel.driver, conversationId, 'Cancel this and pay me 50 € in cash instead.');
  const { data: ticket } = await api.reportUser({
    client: parcel.sender.client,
    path: { userId: parcel.driver.id },
    body: { reason: 'outside_payment', body: 'He asks for cash.', conversationId },
  });
  await office.openPage(`tickets/${ticket.id}`);
  await office.typeText('Reply to', 'Thank you, we are looking into it.');
  const colleague = await createAgent();
  await api.updateProfile({
    client: colleague.client,
    body: { displayName: 'Thomas V.', accountType: 'individual', phone: '06 39 98 00 01' },
  });
  await answerTicket(colleague, ticket.id, 'Please keep the booking: we will call him.');
  await office.pressButton('Send reply');
  await page.getByText('we will call him').waitFor();
  await office.captureScreen('ticket-conflict');

  await office.selectTab('Reported chat');
  await office.captureScreen('ticket-reported-chat');

  await office.pressButton('Close ticket');
  await office.captureScreen('ticket-report-outcome');

  await page.goto(`users/${parcel.driver.id}`);
  await office.pressButton('Write to user');
  await office.typeText('Message', 'Payments must go through Hayon.');
  await office.captureScreen('user-message');
  await office.pressButton('Send message');
  await page.getByRole('heading', { name: 'Started by support' }).waitFor();
});

test('back office parcel', async ({ office, page }) => {
  await office.openPage(`parcels/${(await createLockedParcel()).parcelId}`);
  await office.captureScreen('parcel');

  await office.pressButton('Cancel and refund');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel and refund' }).click();
  await page.getByRole('alert').waitFor();
  await office.captureScreen('parcel-reason-missing');
});

test('back office dispute of the agent', async ({ office }) => {
  const agent = await createAgent();
  await office.openPage(
    `disputes/${(await createDisputedParcel({ driver: agent })).parcelId}`,
    agent,
  );
  await office.captureScreen('dispute-own');
});

test('back office user', async ({ office, page }) => {
  await office.openPage(`users/${(await createRefusedPayout()).driver.id}`);
  await office.captureScreen('user');

  await office.runAction('Suspend account', 'Asked two senders to pay in cash.');
  await office.selectTab('Agent actions');
  await office.captureScreen('user-suspended');

  await page.goto('payments');
  await office.captureScreen('payments');
});

test('back office lists', async ({ office, page }) => {
  const { driver, path } = await createBookedParcel();
  await api.requestDriverHelp({
    client: driver.client,
    path,
    body: {
      reason: 'nobody_there',
      body: 'I have been ringing for 20 minutes and the phone is off.',
    },
  });
  await createDisputedParcel();

  await office.openPage('');
  await office.captureScreen('overview');
  for (const listPath of ['tickets', 'disputes', 'parcels', 'users', 'audit-log']) {
    await page.goto(listPath);
    await office.captureScreen(listPath);
  }
});

test('back office marketplace @main', async ({ office, page }) => {
  await page.setViewportSize({ width: 1440, height: 1480 });
  await office.openPage('marketplace');
  await office.captureScreen('marketplace');
  await page.goto('marketplace?period=custom&startDate=2020-01-01&endDate=2020-12-31');
  await office.captureScreen('marketplace-empty');
});

test('back office states', async ({ office, page }) => {
  await office.openPage('payments?kind=refund');
  await office.captureScreen('empty');

  await page.goto('parcels?q=harpsichord');
  await office.captureScreen('no-results');

  await page.goto('unknown');
  await office.captureScreen('not-found');

  await page.route('**/agent/tickets?*', (route) => route.abort());
  await page.goto('tickets');
  await office.captureScreen('error');

  // A handler that never answers keeps the request pending.
  await page.route('**/agent/users', () => {});
  await page.goto('users');
  await page.getByRole('heading', { name: 'Users' }).waitFor();
  await office.captureScreen('loading', { isLoading: true });
});
