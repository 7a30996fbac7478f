import {
  fireEvent,
  screen,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import axios from 'axios';
import { Share } from 'react-native';

import { client } from '@api/client.gen';
import { cancelParcel, getCancellationPreview, getParcel, listReviews } from '@api/sdk.gen';
import { TRANSLATORS } from '@/i18n/translate';
import {
  createBookedParcel,
  createCompletedParcel,
  createDeliveredParcel,
  getShipment,
  setServerClock,
  submitHandover,
  type TestBooking,
} from '../support/api';
import { chooseMenuAction, pressControl, typeText } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { openShipment } from '../support/shipment-interactions';
import { createTrackingUrl } from '../support/tracking';

const CHECKING_TEXT = 'Checking whether that went through…';

async function openCancellation() {
  const parcel = await createBookedParcel();
  await openShipment(parcel);
  await chooseMenuAction('Cancel shipment');
  await screen.findByLabelText('Your refund: 86.00 €');
  return parcel;
}

it('refuses a cancellation on stale terms and shows the new refund', async () => {
  const parcel = await openCancellation();
  const { data } = await getCancellationPreview({
    client: parcel.sender.client,
    path: parcel.path,
  });
  await setServerClock(data.freeCancellationEndsAt);

  await pressControl('My plans changed', 'radio');
  await pressControl('Cancel this shipment');

  await screen.findByText('The refund has just changed. Check the new amount.');
  expect(await screen.findByLabelText('Your refund: 68.80 €')).toBeOnTheScreen();
  expect((await getShipment(parcel)).status).toBe('booked');
});

it('keeps a typed cancellation reason while another one is selected', async () => {
  await openCancellation();
  await pressControl('Something else', 'radio');
  await typeText('Your reason', 'The buyer changed their mind.');

  await pressControl('My plans changed', 'radio');
  await pressControl('Something else', 'radio');

  expect(await screen.findByDisplayValue('The buyer changed their mind.')).toBeOnTheScreen();
});

it('closes the cancellation form when the driver picks up', async () => {
  await submitHandover(await openCancellation(), 'pickup');
  expect(await screen.findByText('This can no longer be cancelled')).toBeOnTheScreen();
});

it('reports a cancellation whose reply is lost', async () => {
  await openCancellation();
  await pressControl('My plans changed', 'radio');
  dropNextReply(/^POST .*cancel$/);

  await pressControl('Cancel this shipment');

  expect(await screen.findByText('Your shipment is cancelled')).toBeOnTheScreen();
});

it("shows a driver's preset reason in the sender's language", async () => {
  const parcel = await createBookedParcel();
  const body = { expectedRefundCents: 8600, reasonCode: 'trip_cancelled' } as const;
  await cancelParcel({ client: parcel.driver.client, path: parcel.path, body });

  await openShipment(parcel);

  expect(await screen.findByText(/My trip is cancelled/)).toBeOnTheScreen();
});

it('shows no error for a confirmation whose reply is lost', async () => {
  await openShipment(await createDeliveredParcel());
  await pressControl('Confirm delivery');
  dropNextReply(/^POST .*confirm$/);

  await pressControl('Yes, pay the driver');
  await screen.findByText(CHECKING_TEXT);
  await waitForElementToBeRemoved(() => screen.queryByText(CHECKING_TEXT));

  expect(screen.getByRole('heading', { name: 'Delivery complete' })).toBeOnTheScreen();
  expect(screen.queryByText(TRANSLATORS.en('errors.action_not_allowed'))).not.toBeOnTheScreen();
});

it("calls a completed delivery's CO₂ saving an estimate", async () => {
  await openShipment(await createCompletedParcel());
  expect(await screen.findByText('Estimated CO₂ saved')).toBeOnTheScreen();
});

it("requests a booking's road with the public positions, not those of its addresses", async () => {
  const sendGet = jest.spyOn(client, 'get');
  const parcel = await createBookedParcel();
  const { data } = await getParcel({ client: parcel.sender.client, path: parcel.path });
  const query = {
    originLatitude: data.pickupPosition.latitude,
    originLongitude: data.pickupPosition.longitude,
    destinationLatitude: data.dropPosition.latitude,
    destinationLongitude: data.dropPosition.longitude,
  };

  await openShipment(parcel);

  await waitFor(() => {
    const requests = sendGet.mock.calls.map(([request]) => request);
    expect(requests.find(({ url }) => url === '/route')?.query).toEqual(query);
  });
});

describe('tracking links', () => {
  async function openTrackingSheet(parcel: TestBooking) {
    await openShipment(parcel);
    await chooseMenuAction('Share tracking');
  }

  it("hands the drop-off contact's link to the system share sheet", async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const parcel = await createBookedParcel();
    await openTrackingSheet(parcel);
    const [, dropButton] = await screen.findAllByLabelText('Share link');
    fireEvent.press(dropButton!);
    await screen.findByText('Link on');
    const expectedUrl = await createTrackingUrl(parcel, 'drop');
    expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(expectedUrl) });
  });

  it('ends a link that the sender turns off', async () => {
    const parcel = await createBookedParcel();
    const url = await createTrackingUrl(parcel);
    await openTrackingSheet(parcel);
    await pressControl('Turn off');
    await pressControl('Turn the link off');
    await screen.findByText('Link turned off');
    expect((await axios.get(url, { validateStatus: null })).status).toBe(410);
  });
});

describe('the review', () => {
  async function launchReviewForm() {
    const parcel = await createCompletedParcel();
    await openShipment(parcel);
    await pressControl('Rate your driver');
    return parcel;
  }

  it("publishes the sender's stars and comment on the driver's profile", async () => {
    const { driver } = await launchReviewForm();
    await pressControl('4 stars', 'radio');
    await typeText('Comment', 'Careful and on time.');
    await pressControl('Publish review');
    await screen.findByText('Thank you for your review');

    const { data } = await listReviews({ client: driver.client, path: { userId: driver.id } });
    expect(data.items).toMatchObject([{ stars: 4, text: 'Careful and on time.' }]);
  });

  it('asks for stars before it publishes a review', async () => {
    await launchReviewForm();

    await pressControl('Publish review');

    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });
});
