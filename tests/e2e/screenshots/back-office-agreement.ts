import * as api from '@api/sdk.gen';
import { createBookedParcel } from '../../support/api';
import { openConversation } from '../../support/chat';
import { proposeSchedule } from '../../support/proposals';
import { test } from '../support/back-office';

test('back office proposals', async ({ office, page }) => {
  const parcel = await createBookedParcel();
  const { sender, driver, parcelId } = parcel;
  const { id: proposalId } = await proposeSchedule(driver, parcelId, { note: 'My meeting moved.' });
  await api.answerScheduleProposal({
    client: sender.client,
    path: { proposalId },
    body: { status: 'accepted' },
  });
  await office.openPage(`parcels/${parcelId}?tab=agreement`);
  await page.getByRole('row', { name: 'New date accepted' }).scrollIntoViewIfNeeded();
  await office.captureScreen('parcel-agreement');

  const { data: ticket } = await api.reportUser({
    client: sender.client,
    path: { userId: driver.id },
    body: {
      reason: 'outside_payment',
      body: 'He asks for cash.',
      conversationId: await openConversation(parcel),
    },
  });
  await page.goto(`./tickets/${ticket.id}`);
  await office.selectTab('Reported chat');
  await office.captureScreen('ticket-chat-proposals');
});
