import * as api from '@api/sdk.gen';
import {
  createReservedParcel,
  devApi,
  getShipment,
  type ParcelOptions,
  resetServerClock,
  submitHandover,
} from './api';

/** What the fake gateway does with each. */
export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  timingOut: '4000 0000 0000 0259',
  challenged: '4000 0000 0000 3220',
  chargedBack: '4000 0000 0000 1976',
  mastercard: '5555 5555 5555 4444',
};

/** Books a parcel with a card that its sender saves. The fake gateway accepts any `expiryYear`. */
export async function bookAndSaveCard(
  { number = TEST_CARDS.approved, expiryYear = 2040 } = {},
  options?: ParcelOptions,
) {
  const parcel = await createReservedParcel(options);
  const card = {
    number: number.replaceAll(' ', ''),
    expiryMonth: 8,
    expiryYear,
    securityCode: '123',
  };
  const cardToken = (await devApi.post('/gateway/tokens', { type: 'card', ...card })).data.token;
  const body = { cardToken, saveCard: true };
  await api.payForParcel({ client: parcel.sender.client, path: parcel.path, body });
  return parcel;
}

/** A completed parcel whose earning is held by a chargeback. */
export async function createChargedBackParcel(options?: ParcelOptions) {
  const parcel = await bookAndSaveCard({ number: TEST_CARDS.chargedBack }, options);
  const { pickupCode, deliveryCode } = (await getShipment(parcel)).booking!;
  const booking = { ...parcel, codes: { pickup: pickupCode, delivery: deliveryCode } };
  await submitHandover(booking, 'pickup');
  await submitHandover(booking, 'delivery');
  await api.confirmDelivery({ client: parcel.sender.client, path: parcel.path });
  // Runs the capture and reads the gateway's events.
  await resetServerClock();
  return parcel;
}
