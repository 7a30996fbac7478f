import * as api from '@api/sdk.gen';
import { createBookedParcel, type ParcelOptions, resetServerClock, submitHandover } from './api';

/** What the fake gateway does with each. */
export const TEST_CARDS = {
  approved: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  timingOut: '4000 0000 0000 0259',
  challenged: '4000 0000 0000 3220',
  chargedBack: '4000 0000 0000 1976',
  mastercard: '5555 5555 5555 4444',
};

export function bookAndSaveCard(
  { number = TEST_CARDS.approved, expiryYear = 2040 } = {},
  options?: ParcelOptions,
) {
  return createBookedParcel(options, {
    number: number.replaceAll(' ', ''),
    expiryYear,
    saveCard: true,
  });
}

/** A completed parcel whose earning is held by a chargeback. */
export async function createChargedBackParcel(options?: ParcelOptions) {
  const parcel = await bookAndSaveCard({ number: TEST_CARDS.chargedBack }, options);
  await submitHandover(parcel, 'pickup');
  await submitHandover(parcel, 'delivery');
  await api.confirmDelivery({ client: parcel.sender.client, path: parcel.path });
  // Runs the capture and reads the gateway's events.
  await resetServerClock();
  return parcel;
}
