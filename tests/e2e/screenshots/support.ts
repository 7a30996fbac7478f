import { expect } from '@playwright/test';

import { closeTicket, reportListing } from '@api/sdk.gen';
import {
  createBookedParcel,
  createDeliveredParcel,
  createPublishedParcel,
  createUser,
} from '../../support/api';
import {
  answerTicket,
  createAgent,
  createDisputedParcel,
  createLostParcel,
  createTicket,
  DECISION_REASON,
  settleWithSplit,
} from '../../support/support-api';
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { test } from '../support/preview';

const QUESTION = 'Hello, I moved the sofa for my company. Can I get a receipt in its name?';
const ANSWER =
  'Hello Camille, of course. Add your company ID to your profile and I will send it today.';

test('a ticket from question to answer @main', async ({ app }) => {
  const { sender, parcelId } = await createBookedParcel();
  const agent = await createAgent();
  const oldTicket = await createTicket(sender, { topic: 'account', body: 'I have a new number.' });
  await closeTicket({
    client: agent.client,
    path: { ticketId: oldTicket.id },
    body: { reason: 'Changed by the user.' },
  });
  await createTicket(sender, { topic: 'other', body: 'Can a driver carry a piano?' });
  const ticket = await createTicket(sender, { parcelId, body: QUESTION });
  await answerTicket(agent, ticket.id, ANSWER);

  await openAccountTab(app, sender);
  await pressRow(app, 'account.menu.support');
  await expect(app.getText(ANSWER)).toBeVisible();
  await app.captureScreen('support-list');

  await app.getText(ANSWER).click();
  await expect(app.getText(QUESTION)).toBeVisible();
  await app.captureScreen('support-thread');

  await closeTicket({
    client: agent.client,
    path: { ticketId: ticket.id },
    body: { reason: 'Receipt sent.' },
  });
  await captureWithText(app, 'support.thread.closedTitle', 'support-thread-closed');
});

test('new ticket @main', async ({ app }) => {
  const { sender } = await createDeliveredParcel();
  await openAccountTab(app, sender);
  await pressRow(app, 'account.menu.support');
  await captureWithText(app, 'support.intro.title', 'support-empty');

  await app.pressControl('support.contact');
  await app.pressControl('support.topics.damage');
  await app.getText(app.t('support.newTicket.chooseParcel')).click();
  await expect(app.page.getByRole('dialog').getByText('Two-seat sofa')).toBeVisible();
  await app.captureScreen('support-new-ticket-parcel');

  await app.page.getByRole('dialog').getByText('Two-seat sofa').click();
  await app.typeText('support.newTicket.body', 'Is a small scratch on one leg covered?');
  await app.captureScreen('support-new-ticket');

  await app.pressControl('support.newTicket.send');
  await captureWithText(app, 'support.thread.waitingTitle', 'support-thread-waiting');
});

test('report a problem @main', async ({ app }) => {
  const { sender, parcelId } = await createDeliveredParcel();
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.pressControl('support.problem.title');
  await app.pressControl('support.dispute.reasons.damaged');
  await app.captureScreen('problem-form');

  await app.typeText('support.problem.description', 'The left armrest has a 10 cm tear.');
  await app.page.getByRole('button', { name: app.t('common.photos.add') }).click();
  await app.chooseGalleryPhoto();
  await expect(app.page.getByLabel(app.t('common.photos.remove'))).toBeVisible();
  await expect(app.page.getByLabel(app.t('common.photos.uploading'))).toBeHidden();
  await app.typeText('support.problem.claim', '1500');
  await app.pressControl('support.problem.send');
  await expect(app.getText(/1.000\s€/)).toBeInViewport({ ratio: 1 });
  await app.captureScreen('problem-claim-too-high');

  await app.typeText('support.problem.claim', '300');
  await app.pressControl('support.problem.send');
  await captureWithText(app, 'support.problem.confirmTitle', 'problem-confirmation');

  await app.pressControl('support.problem.confirm');
  await expect(app.getText(app.t('support.dispute.openTitle'))).toBeVisible();
  await expect(app.getText(app.t('support.problem.sentTitle'))).toBeHidden();
  await app.captureScreen('problem-open-sender');

  await settleWithSplit(parcelId);
  await app.openApp(sender, `shipments/${parcelId}`);
  await expect(app.getText(DECISION_REASON)).toBeVisible();
  await app.captureScreen('problem-settled-sender');
});

test('a claim in a dispute that support opened @main', async ({ app }) => {
  const { sender, parcelId } = await createLostParcel();
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.pressControl('support.dispute.addClaim');
  await app.typeText('support.problem.claim', '450');
  await app.captureScreen('problem-add-claim');

  await app.pressControl('support.dispute.sendClaim');
  await expect(app.getText(app.t('support.dispute.claimSent'))).toBeVisible();
  await settleWithSplit(parcelId);
  await expect(app.getText(app.t('support.dispute.claimSent'))).toBeHidden();
  await expect(app.getText(DECISION_REASON)).toBeVisible();
  await app.captureScreen('problem-claim-reduced');
});

test('the outcome of a report', async ({ app }) => {
  const user = await createUser();
  const { path } = await createPublishedParcel();
  const { data: ticket } = await reportListing({
    client: user.client,
    path,
    body: { reason: 'prohibited_item', body: 'The photo shows gas bottles.' },
  });
  await closeTicket({
    client: (await createAgent()).client,
    path: { ticketId: ticket.id },
    body: { reason: 'Taken down.', reportOutcome: 'action_taken' },
  });
  await app.openApp(user, `tickets/${ticket.id}`);
  await captureWithText(
    app,
    'support.thread.reportOutcomes.action_taken',
    'support-report-outcome',
  );
});

test("the driver's side of a dispute", async ({ app }) => {
  const { driver, parcelId } = await createDisputedParcel();
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await captureWithText(app, 'support.dispute.openTitle', 'problem-open-driver');

  await app.pressControl('support.dispute.openThread');
  await captureWithText(app, 'support.thread.yourSideTitle', 'problem-thread-driver');

  await settleWithSplit(parcelId);
  await captureWithText(app, 'support.thread.closedTitle', 'problem-thread-settled');
});

test("a driver's help request", async ({ app }) => {
  const { driver, parcelId } = await createBookedParcel();
  await app.openApp(driver, `route-sheets/${parcelId}`);
  await app.pressControl('common.moreActions');
  await app.page.getByRole('dialog').getByText(/help/i).click();
  await captureWithText(app, 'support.driverHelp.subtitle', 'support-driver-help');

  await app.pressControl('support.reasons.nobody_there');
  await app.captureScreen('support-driver-help-details');

  await app.pressControl('support.driverHelp.send');
  await captureWithText(app, 'support.thread.waitingTitle', 'support-driver-help-sent');
});

test('report a listing', async ({ app }) => {
  const { parcelId } = await createPublishedParcel();
  await app.openApp(await createUser(), `parcels/${parcelId}`);
  await app.pressControl('common.moreActions');
  await app.page
    .getByRole('dialog')
    .getByText(/report/i)
    .first()
    .click();
  await captureWithText(app, 'support.report.subtitle', 'support-report-listing');
});
