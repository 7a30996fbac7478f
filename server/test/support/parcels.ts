import { randomUUID } from 'node:crypto';

import { addCalendarDays, toCalendarDate } from '../../src/common/calendar.js';
import type { HandoverAction } from '../../src/database/schema/handovers.js';
import { createGatewayToken, type TokenBehavior } from './fake-payment-gateway.js';
import { runJobs, server } from './test-server.js';
import { createUser, type TestUser, uploadPhoto } from './users.js';

/** Gazetteer ids, which for towns are INSEE codes. */
export const PLACE_IDS = { auxerre: '89024', lyon: '69123', macon: '71270', paris: '75056' };

/** A 60 € sofa with 1,000 € of cover, from Mâcon to Auxerre, 4 to 7 days from now. */
export function buildParcelForm(changes: object = {}, now = server.clock.now()) {
  const today = toCalendarDate(now);
  return {
    title: 'Two-seat sofa',
    lengthCm: 120,
    widthCm: 80,
    heightCm: 75,
    weightKg: 38,
    pickup: { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot' },
    drop: { placeId: PLACE_IDS.auxerre, addressLine: '7 rue de Paris' },
    windowStart: addCalendarDays(today, 4),
    windowEnd: addCalendarDays(today, 7),
    suggestedPriceCents: 6000,
    coverLevelCents: 100_000,
    ...changes,
  };
}

/** Posts the form as a new sender, and returns the response body, which can be an error. */
export async function postParcel(changes: object) {
  const sender = await createUser();
  return (await sender.post('/parcels', buildParcelForm(changes))).body;
}

export interface ParcelOptions {
  sender?: TestUser;
  driver?: TestUser;
  form?: object;
}

export async function createPublishedParcel(options: ParcelOptions = {}) {
  const sender =
    options.sender ?? (await createUser({ displayName: 'Camille R.', phone: '+33639981234' }));
  const form = buildParcelForm(options.form);
  const { body } = await sender.post('/parcels', form).expect(200);
  return { sender, form, parcelId: body.id as string };
}

export type TestParcel = Awaited<ReturnType<typeof createPublishedParcel>>;

export function editParcel({ sender, parcelId, form }: TestParcel, changes: object) {
  return sender.put(`/parcels/${parcelId}`, { ...form, ...changes });
}

/** Offers the suggested price for the first day of the window, unless `changes` says otherwise. */
export function sendOffer(
  driver: TestUser,
  { parcelId, form }: { parcelId: string; form: ReturnType<typeof buildParcelForm> },
  changes: object = {},
) {
  return driver.post(`/parcels/${parcelId}/offers`, {
    priceCents: form.suggestedPriceCents,
    pickupDate: form.windowStart,
    ...changes,
  });
}

export async function createOfferedParcel(options: ParcelOptions = {}) {
  const parcel = await createPublishedParcel(options);
  const driver =
    options.driver ?? (await createUser({ displayName: 'Karim B.', phone: '+33639985678' }));
  const { body } = await sendOffer(driver, parcel).expect(200);
  return { ...parcel, driver, offerId: body.id as string };
}

export async function createReservedParcel(options?: ParcelOptions) {
  const parcel = await createOfferedParcel(options);
  await parcel.sender.post(`/offers/${parcel.offerId}/accept`).expect(200);
  return parcel;
}

export function payForParcel(
  { sender, parcelId }: { sender: TestUser; parcelId: string },
  card?: TokenBehavior,
) {
  return sender.post(`/parcels/${parcelId}/checkout`, { cardToken: createGatewayToken(card) });
}

/** The sender accepts `offerId` and pays. */
export async function bookOffer(parcel: TestParcel, offerId: string) {
  await parcel.sender.post(`/offers/${offerId}/accept`).expect(200);
  await payForParcel(parcel).expect(200, { status: 'authorized' });
}

/** The payment of 86 € is captured. */
export async function createBookedParcel(options?: ParcelOptions) {
  const parcel = await createReservedParcel(options);
  await payForParcel(parcel).expect(200, { status: 'authorized' });
  await runJobs();
  const { booking } = await getShipment(parcel);
  return {
    ...parcel,
    codes: { pickup: booking.pickupCode as string, delivery: booking.deliveryCode as string },
  };
}

export type TestBooking = Awaited<ReturnType<typeof createBookedParcel>>;

/** Sends the right code with a new photo, unless `changes` says otherwise. */
export async function submitHandover(
  { driver, parcelId, codes }: TestBooking,
  action: HandoverAction,
  changes: object = {},
) {
  return driver.post(`/parcels/${parcelId}/handovers`, {
    clientId: randomUUID(),
    action,
    code: codes[action],
    photoId: await uploadPhoto(driver, 'handover'),
    deviceTime: server.clock.now(),
    ...changes,
  });
}

export async function completeHandover(
  booking: TestBooking,
  action: HandoverAction,
  changes?: object,
) {
  const { ok, status, text } = await submitHandover(booking, action, changes);
  if (!ok) {
    throw new Error(`The ${action} of parcel ${booking.parcelId} answered ${status}: ${text}`);
  }
}

export async function createPickedUpParcel(options?: ParcelOptions) {
  const parcel = await createBookedParcel(options);
  await completeHandover(parcel, 'pickup');
  return parcel;
}

export async function createDeliveredParcel(options?: ParcelOptions) {
  const parcel = await createPickedUpParcel(options);
  await completeHandover(parcel, 'delivery');
  return parcel;
}

export async function createCompletedParcel(options?: ParcelOptions) {
  const parcel = await createDeliveredParcel(options);
  await parcel.sender.post(`/parcels/${parcel.parcelId}/confirm`).expect(204);
  return parcel;
}

export async function getShipment({ sender, parcelId }: { sender: TestUser; parcelId: string }) {
  return (await sender.get(`/shipments/${parcelId}`).expect(200)).body;
}

export async function getOwnOffer({ driver, parcelId }: { driver: TestUser; parcelId: string }) {
  return (await driver.get(`/parcels/${parcelId}/own-offer`).expect(200)).body.offer;
}
