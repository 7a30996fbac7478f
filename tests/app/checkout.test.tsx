import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync, type WebBrowserResult } from 'expo-web-browser';

import { listSavedCards, withdrawOffer } from '@api/sdk.gen';
import { launchAccountRow } from '../support/account-interactions';
import { API_URL, createReservedParcel, getShipment } from '../support/api';
import { bookAndSaveCard, TEST_CARDS } from '../support/cards';
import { pressControl, setSwitch } from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { openCheckout, openShipment, payWithCard } from '../support/shipment-interactions';

const sendRequest = fetch;
afterEach(() => {
  globalThis.fetch = sendRequest;
});

async function declineFirstCard() {
  await openCheckout(await createReservedParcel());
  await payWithCard(TEST_CARDS.declined);
  await screen.findByText('Your card was declined.');
}

it('books with a second card after a decline', async () => {
  await declineFirstCard();
  await payWithCard(TEST_CARDS.approved);
  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

it('blocks an offline payment and keeps the typed card', async () => {
  const parcel = await createReservedParcel();
  (await openCheckout(parcel)).setAirplaneMode(true);
  await screen.findByText("You're offline. Reconnect to pay.");
  await payWithCard(TEST_CARDS.approved);
  await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue(TEST_CARDS.approved);
  expect((await getShipment(parcel)).status).toBe('published');
});

it('checks a payment that timed out until it is booked', async () => {
  await openCheckout(await createReservedParcel());
  await payWithCard(TEST_CARDS.timingOut);
  await screen.findByText('Checking your payment');
  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

it("books once the sender has approved on the bank's page", async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (actionUrl, returnUrl) => {
    await axios.get(actionUrl, { params: { answer: 'approve' } });
    return { type: 'success', url: returnUrl! };
  });
  await openCheckout(await createReservedParcel());
  await payWithCard(TEST_CARDS.challenged);
  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

it('closes the card form when the driver withdraws', async () => {
  const { driver, offerId, ...parcel } = await createReservedParcel();
  await openCheckout(parcel);
  await withdrawOffer({ client: driver.client, path: { offerId } });
  expect(await screen.findByText('This offer is no longer held')).toBeOnTheScreen();
});

it('promises no outcome when the offer ends while the bank is asked', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'dismiss' } as WebBrowserResult);
  const { driver, offerId, ...parcel } = await createReservedParcel();
  await openCheckout(parcel);
  await payWithCard(TEST_CARDS.challenged);
  await screen.findByText('Confirm with your bank');

  await withdrawOffer({ client: driver.client, path: { offerId } });

  expect(await screen.findByText(/^If your bank approved at the last moment/)).toBeOnTheScreen();
});

it('sends the card number only to the token URL, without the session token', async () => {
  await openCheckout(await createReservedParcel());
  const cardRequests: { url: string; hasSession: boolean }[] = [];
  globalThis.fetch = async (input, options) => {
    const request = input as Request;
    if ((await request.clone().text()).includes('4242424242424242')) {
      cardRequests.push({ url: request.url, hasSession: request.headers.has('Authorization') });
    }
    return sendRequest(request, options);
  };

  await payWithCard(TEST_CARDS.approved);
  await screen.findByText("It's booked!");

  expect(cardRequests).toEqual([{ url: `${API_URL}/dev/gateway/tokens`, hasSession: false }]);
});

describe('after a decline, a payment whose reply is lost', () => {
  it('is shown as being checked', async () => {
    await declineFirstCard();
    dropNextReply(/^POST .*checkout$/);
    await payWithCard(TEST_CARDS.challenged);
    expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  });

  it('ends as booked', async () => {
    await declineFirstCard();
    dropNextReply(/^POST .*checkout$/);
    await payWithCard(TEST_CARDS.timingOut);
    expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
  });
});

it('does not report a 503 from the token service as a decline', async () => {
  await declineFirstCard();
  globalThis.fetch = async (input, options) =>
    (input as Request).url.endsWith('/tokens')
      ? new Response('', { status: 503 })
      : sendRequest(input, options);

  await payWithCard(TEST_CARDS.approved);
  await screen.findByText("Our payment provider isn't answering.");

  expect(screen.queryByText('Your card was declined.')).not.toBeOnTheScreen();
});

it("books when the bank's page is approved after the app has come back", async () => {
  const openPage = jest.mocked(openAuthSessionAsync);
  openPage.mockResolvedValue({ type: 'dismiss' } as WebBrowserResult);
  await openCheckout(await createReservedParcel());
  await payWithCard(TEST_CARDS.challenged);
  await screen.findByRole('button', { name: 'Use another card', disabled: false });

  await axios.get(openPage.mock.lastCall![0], { params: { answer: 'approve' } });

  expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
});

describe('saved cards', () => {
  it('saves a card when the sender asks', async () => {
    const parcel = await createReservedParcel();
    await openCheckout(parcel);
    await setSwitch('Save this card for next time', true);
    await payWithCard(TEST_CARDS.approved);
    await screen.findByText("It's booked!");
    const { data } = await listSavedCards({ client: parcel.sender.client });
    expect(data.items).toMatchObject([{ last4: '4242' }]);
  });

  it('pays with one tap', async () => {
    const { sender } = await bookAndSaveCard();
    await openShipment(await createReservedParcel({ sender }));
    await pressControl('Pay now');
    await pressControl(/^Pay \d/);
    expect(await screen.findByText("It's booked!")).toBeOnTheScreen();
  });

  it('asks for another card when the saved one has expired', async () => {
    const { sender } = await bookAndSaveCard({ expiryYear: 2025 });
    await openCheckout(await createReservedParcel({ sender }));
    expect(screen.getByText(/4242 has expired/)).toBeOnTheScreen();
  });

  it('removes a card from Account', async () => {
    await launchAccountRow((await bookAndSaveCard()).sender, 'Saved cards');
    await pressControl(/^Remove Visa/);
    await pressControl('Remove card');
    expect(await screen.findByText('No saved cards')).toBeOnTheScreen();
  });
});
