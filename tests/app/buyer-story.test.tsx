import { screen } from '@testing-library/react-native';

import * as api from '@api/sdk.gen';
import { createFormatters } from '@/lib/formatters';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  getShipment,
} from '../support/api';
import { TEST_CARDS } from '../support/cards';
import { openConversation } from '../support/chat';
import { launchRouteSheet } from '../support/handover-interactions';
import { chooseMenuAction, openParcelsView, pressControl, typeText } from '../support/interactions';
import {
  fillItemStep,
  getPublishedShipment,
  launchWizard,
  pickAddresses,
} from '../support/posting-interactions';
import { proposePrice, proposeSchedule, PURCHASE_FORM } from '../support/proposals';
import { openShipment, payWithCard } from '../support/shipment-interactions';
import { launchApp, launchAppAt } from '../support/test-phone';

// Camille has bought a sofa from Paul, who is home only in the evening. Each test is one step in
// the app, and reaches the state before it through the API.

const { formatDate } = createFormatters('en');
const NEW_PICKUP_DATE = '2027-03-14';
const NEW_DELIVERY_DATE = '2027-03-15';

function createExpensiveOffer() {
  return createOfferedParcel({ form: { ...PURCHASE_FORM, suggestedPriceCents: 8000 } });
}

async function createRescheduledBooking() {
  const parcel = await createBookedParcel({ form: PURCHASE_FORM });
  const { id: proposalId } = await proposeSchedule(parcel.driver, parcel.parcelId, {
    pickupDate: NEW_PICKUP_DATE,
    deliveryDate: NEW_DELIVERY_DATE,
  });
  await api.answerScheduleProposal({
    client: parcel.sender.client,
    path: { proposalId },
    body: { status: 'accepted' },
  });
  return parcel;
}

it('lets the buyer post the sofa with evening hours for the pickup', async () => {
  const { sender } = await launchWizard();
  await fillItemStep();
  await pickAddresses();
  await pressControl('Next');

  await pressControl(/^Pickup hours:/);
  await pressControl('Evenings');
  await pressControl('Done');
  await pressControl('Next');
  await screen.findByText('You would pay');
  await pressControl(/^Publish/);

  expect((await getPublishedShipment(sender)).pickup.hours).toEqual(PURCHASE_FORM.pickup.hours);
});

it('lets a driver offer the first evening in two taps', async () => {
  const { parcelId, form } = await createPublishedParcel({ form: PURCHASE_FORM });
  launchAppAt(await createUser(), `hayon://parcels/${parcelId}`);

  await pressControl('Offer to deliver');
  await pressControl('Send offer');

  await screen.findByText('You offered 60 €');
  expect(await screen.findByText(`${formatDate(form.windowStart)}, evening`)).toBeOnTheScreen();
});

it('lets the buyer propose 20 € less from the offer card', async () => {
  await openShipment(await createExpensiveOffer());

  await pressControl('Propose a price to Karim B.');
  await typeText('Your price', '60');
  await pressControl('Send proposal');

  expect(await screen.findByText(/^You proposed 60\s€/)).toBeOnTheScreen();
});

it('lets the driver agree in the chat', async () => {
  const parcel = await createExpensiveOffer();
  await proposePrice(parcel, 6000);
  launchAppAt(parcel.driver, `hayon://conversations/${await openConversation(parcel)}`);

  await pressControl(/^Accept 60\s€$/);

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

it('lets the buyer pay the agreed price, starting from the chat', async () => {
  const parcel = await createExpensiveOffer();
  await api.answerPriceProposal({
    client: parcel.driver.client,
    path: await proposePrice(parcel, 6000),
    body: { status: 'accepted' },
  });
  launchAppAt(parcel.sender, `hayon://conversations/${await openConversation(parcel)}`);

  await pressControl('View the offer');
  await pressControl('Accept the offer from Karim B.');
  await payWithCard(TEST_CARDS.approved);

  await screen.findByRole('button', { name: /shipment$/ });
  expect((await getShipment(parcel)).booking?.quote.totalCents).toBe(8600);
});

it('lets the driver propose a pickup two days later from the route sheet', async () => {
  launchRouteSheet(await createBookedParcel({ form: PURCHASE_FORM }));

  await chooseMenuAction('Propose a new date');
  await pressControl(formatDate(NEW_PICKUP_DATE, 'weekday'), 'radio');
  await pressControl('Send proposal');

  expect(await screen.findByText('The booking stands until Camille R. answers.')).toBeOnTheScreen();
});

it('lets the buyer accept the new day as it arrives', async () => {
  const parcel = await createBookedParcel({ form: PURCHASE_FORM });
  await openShipment(parcel);
  await proposeSchedule(parcel.driver, parcel.parcelId, { pickupDate: NEW_PICKUP_DATE });

  await pressControl('Accept the new date');

  expect(
    await screen.findByText(`Pickup in Mâcon · ${formatDate(NEW_PICKUP_DATE)}`),
  ).toBeOnTheScreen();
});

it("puts the drop-off on its own day of the driver's agenda", async () => {
  launchApp((await createRescheduledBooking()).driver);

  await openParcelsView('My deliveries');

  await screen.findByRole('heading', { name: formatDate(NEW_PICKUP_DATE) });
  expect(screen.getByRole('heading', { name: formatDate(NEW_DELIVERY_DATE) })).toBeOnTheScreen();
});

it('shows the new day and its slot on the route sheet', async () => {
  launchRouteSheet(await createRescheduledBooking());

  expect(await screen.findByText(`${formatDate(NEW_PICKUP_DATE)}, 18:00–21:00`)).toBeOnTheScreen();
});
