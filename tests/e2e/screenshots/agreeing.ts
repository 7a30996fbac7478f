import { expect } from '@playwright/test';

import * as api from '@api/sdk.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';
import { formatRoute } from '@/lib/formatters';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  signInUser,
  submitHandover,
} from '../../support/api';
import { createConversation, openConversation, sendMessage } from '../../support/chat';
import { proposePrice, proposeSchedule, PURCHASE_FORM } from '../../support/proposals';
import { test } from '../support/preview';

test('offer with slots @main', async ({ app }) => {
  const { sender, parcelId, path, form } = await createPublishedParcel({ form: PURCHASE_FORM });
  await app.openApp(await createUser(), `parcels/${parcelId}`);
  await app.pressControl('parcelDetail.offer.open');
  await app.captureScreen('offer-slots');

  await app.typeText('parcelDetail.offer.price', '1 999,99');
  await app.page.getByRole('dialog').getByRole('heading').click();
  await app.captureScreen('offer-long-price');

  await app.typeText('parcelDetail.offer.price', '65');
  await app.pressControl('schedule.changeDelivery');
  await app.page
    .getByRole('radiogroup', { name: app.t('schedule.delivery'), exact: true })
    .getByRole('radio')
    .nth(1)
    .click();
  await app.captureScreen('offer-later-delivery');

  await api.editParcel({ client: sender.client, path, body: { ...form, weightKg: 300 } });
  await app.pressControl('parcelDetail.offer.send');
  await expect(app.getText(app.t('offers.parcelChanged'))).toBeInViewport();
  await app.captureScreen('offer-parcel-changed');
});

test('price proposals @main', async ({ app }) => {
  const parcel = await createOfferedParcel({
    form: { ...PURCHASE_FORM, suggestedPriceCents: 8000 },
  });
  const { sender, driver, parcelId } = parcel;
  const conversationId = await openConversation(parcel);
  await api.answerPriceProposal({
    client: driver.client,
    path: await proposePrice(parcel, 6000),
    body: { status: 'declined' },
  });
  await sendMessage(
    sender,
    conversationId,
    "It's a little over my budget. See https://example.test/sofa",
  );
  await proposePrice(parcel, 6800);

  await app.openApp(sender, `shipments/${parcelId}`);
  await app.captureScreen('shipment-price-proposed');
  await app.pressControl('offers.propose.actionTo', { name: 'Karim B.' });
  await app.captureScreen('shipment-propose-price');

  await app.openApp(driver, `conversations/${conversationId}`);
  await expect(app.getText(app.t('offers.proposal.counter'))).toBeVisible();
  await app.captureScreen('chat-price-proposal');
});

test('date proposals @main', async ({ app }) => {
  const parcel = await createBookedParcel({ form: PURCHASE_FORM });
  const { sender, driver, parcelId } = parcel;
  await app.openApp(sender, `shipments/${parcelId}`);
  await app.captureScreen('shipment-schedule');
  await app.pressControl('common.moreActions');
  await app.pressControl('shipment.menu.cancel');
  await app.pressControl('cancellation.reasons.date_unsuitable');
  await app.captureScreen('cancellation-new-date');
  await app.pressControl('schedule.propose.action');
  await app.captureScreen('shipment-propose-date');

  const { id: proposalId } = await proposeSchedule(sender, parcelId, {
    pickupDate: addCalendarDays(getToday(), 5),
  });
  await api.answerScheduleProposal({
    client: driver.client,
    path: { proposalId },
    body: { status: 'accepted' },
  });
  await proposeSchedule(driver, parcelId, { note: 'My meeting moved, sorry. Same price.' });
  await app.openApp(sender, `shipments/${parcelId}`);
  await expect(app.getText(app.t('schedule.proposal.standing'))).toBeVisible();
  await app.captureScreen('shipment-date-proposed');

  await app.openApp(driver, `conversations/${await openConversation(parcel)}`);
  await expect(app.getText(app.t('schedule.proposal.withdraw'))).toBeVisible();
  await app.captureScreen('chat-date-proposal');
});

test('changed offer and closed price proposals', async ({ app }) => {
  const offered = await createOfferedParcel({ form: PURCHASE_FORM });
  await api.answerPriceProposal({
    client: offered.driver.client,
    path: await proposePrice(offered, 5500),
    body: { status: 'accepted' },
  });
  await app.openApp(offered.driver, `conversations/${await openConversation(offered)}`);
  await app.pressControl('offers.change.action');
  await app.typeText('parcelDetail.offer.price', '58');
  await app.captureScreen('offer-change');
  await app.pressControl('offers.change.save');
  await expect(app.getText(/^Offer changed: 58/)).toBeVisible();
  await proposePrice(offered, 5000);
  await api.acceptOffer({ client: offered.sender.client, path: { offerId: offered.offerId } });
  await expect(app.getText(/^Lapsed$/)).toBeVisible();
  await expect(app.page.getByRole('alert')).toBeHidden();
  await app.captureScreen('chat-price-closed');
});

test('a declined price and an accepted date', async ({ app }) => {
  const offered = await createOfferedParcel({ form: PURCHASE_FORM });
  await api.answerPriceProposal({
    client: offered.driver.client,
    path: await proposePrice(offered),
    body: { status: 'declined' },
  });
  await app.openApp(offered.sender, `conversations/${await openConversation(offered)}`);
  await app.captureScreen('chat-price-declined');

  const booked = await createBookedParcel();
  const { id: proposalId } = await proposeSchedule(booked.driver, booked.parcelId);
  await api.answerScheduleProposal({
    client: booked.sender.client,
    path: { proposalId },
    body: { status: 'accepted' },
  });
  await app.openApp(booked.driver, `conversations/${await openConversation(booked)}`);
  await app.captureScreen('chat-date-accepted');
});

test('closed date proposals', async ({ app }) => {
  const booked = await createBookedParcel();
  const { id: proposalId } = await proposeSchedule(booked.driver, booked.parcelId);
  await api.answerScheduleProposal({
    client: booked.sender.client,
    path: { proposalId },
    body: { status: 'declined' },
  });
  await proposeSchedule(booked.driver, booked.parcelId, {
    pickupDate: booked.form.windowStart,
    pickupSlot: 'afternoon',
  });
  await submitHandover(booked, 'pickup');
  await app.openApp(booked.sender, `conversations/${await openConversation(booked)}`);
  await expect(app.getText(/^Lapsed$/)).toBeVisible();
  await app.captureScreen('chat-date-closed');
  await app.pressControl('schedule.propose.action');
  await app.captureScreen('chat-propose-delivery');
});

test('missed pickup and a driver who cancelled', async ({ app }) => {
  const sender = await signInUser('camille@hayon.test');
  for (const [stage, towns, screenName] of [
    ['active', 'Tournus → Beaune', 'shipment-missed-pickup'],
    ['finished', 'Lyon → Avallon', 'shipment-driver-cancelled'],
  ] as const) {
    const { data } = await api.listShipments({ client: sender.client, query: { stage } });
    const { id } = data.items.find(
      (item) => formatRoute(item.pickupTown, item.dropTown) === towns,
    )!;
    await app.openApp(sender, `shipments/${id}`);
    await app.captureScreen(screenName);
  }
});

test('chat with a new message below', async ({ app }) => {
  const parcel = await createOfferedParcel();
  const { sender, driver } = parcel;
  const conversationId = await openConversation(parcel);
  for (const [question, answer] of [
    ['Hello! Is the sofa still there?', 'Yes, it is.'],
    ['Do the legs come off?', 'With four screws.'],
    ['Which floor is it on?', 'The ground floor.'],
    ['Can I park outside?', 'Right at the door.'],
    ['Will someone help me carry it?', 'My brother will.'],
    ['Is it wrapped?', 'In two blankets.'],
    ['Any cushions?', 'Just one.'],
    ['And in Auxerre?', 'Second floor, no lift.'],
  ] as const) {
    await sendMessage(driver, conversationId, question);
    await sendMessage(sender, conversationId, answer);
  }
  await app.openApp(driver, `conversations/${conversationId}`);
  await app.getText('Do the legs come off?').scrollIntoViewIfNeeded();
  await app.captureScreen('chat-scrolled');
  await sendMessage(sender, conversationId, 'Are you still there?');
  await expect(app.getText(app.t('chat.newMessages', { count: 1 }))).toBeVisible();
  await app.captureScreen('chat-new-message');
});

test('conversation with a deleted user @main', async ({ app }) => {
  const { sender, driver, conversationId } = await createConversation();
  await sendMessage(sender, conversationId, 'Hello');
  await api.deleteAccount({ client: sender.client });
  await app.openApp(driver);
  await app.pressControl('common.tabs.Messages');
  await app.captureScreen('messages-deleted-user');
});
