import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';

import { withdrawOffer } from '@api/sdk.gen';
import { API_URL, createReservedParcel, getShipment } from '../support/api';
import { openCheckout, payWithCard } from '../support/shipment-interactions';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  timingOut: '4000 0000 0000 0259',
  challenged: '4000 0000 0000 3220',
};

it('books with a second card after a decline', async () => {
  await openCheckout(await createReservedParcel());
  await payWithCard(CARDS.declined);
  await screen.findByText('Your card was declined.');
  await payWithCard(CARDS.approved);
  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

it('blocks an offline payment and keeps the typed card', async () => {
  const parcel = await createReservedParcel();
  (await openCheckout(parcel)).setAirplaneMode(true);
  await screen.findByText("You're offline. Reconnect to pay.");
  await payWithCard(CARDS.approved);
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue(CARDS.approved);
  expect((await getShipment(parcel)).status).toBe('published');
});

it('checks a payment that timed out until it is booked', async () => {
  await openCheckout(await createReservedParcel());
  await payWithCard(CARDS.timingOut);
  await screen.findByText('Checking your payment');
  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

it("books once the sender has approved on the bank's page", async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (actionUrl, returnUrl) => {
    await axios.get(actionUrl, { params: { answer: 'approve' } });
    return { type: 'success', url: returnUrl! };
  });
  await openCheckout(await createReservedParcel());
  await payWithCard(CARDS.challenged);
  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

it('closes the card form when the driver withdraws', async () => {
  const { driver, offerId, ...parcel } = await createReservedParcel();
  await openCheckout(parcel);
  await withdrawOffer({ client: driver.client, path: { offerId } });
  expect(await screen.findByText('This offer is no longer held')).toBeOnTheScreen();
});

it('sends the card number only to the token URL, without the session token', async () => {
  await openCheckout(await createReservedParcel());
  const cardRequests: { url: string; hasSession: boolean }[] = [];
  const sendRequest = fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, options) => {
    const request = input as Request;
    if ((await request.clone().text()).includes('4242424242424242')) {
      cardRequests.push({ url: request.url, hasSession: request.headers.has('Authorization') });
    }
    return sendRequest(request, options);
  });

  await payWithCard(CARDS.approved);
  await screen.findByText("It's booked!");
  fetchSpy.mockRestore();

  expect(cardRequests).toEqual([{ url: `${API_URL}/dev/gateway/tokens`, hasSession: false }]);
});
