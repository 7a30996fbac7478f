import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import axios from 'axios';

import { createClient } from '@api/client';
import * as api from '@api/sdk.gen';
import type {
  HandoverAction,
  OfferForm,
  ParcelForm,
  PhotoPurpose,
  ProfileForm,
  SignInResult,
} from '@api/types.gen';
import { addCalendarDays, getToday } from '@/lib/calendar';

/** The server of this Jest worker, or else the one of the Playwright run. */
export const API_URL = process.env[`API_URL_${process.env.JEST_WORKER_ID}`] ?? process.env.API_URL!;

/** Gazetteer ids, which for towns are INSEE codes. */
export const PLACE_IDS = { auxerre: '89024', lyon: '69123', macon: '71270', paris: '75056' };

/** The routes that only the server's dev entry has. */
export const devApi = axios.create({ baseURL: `${API_URL}/dev` });

export const LARGE_VAN = {
  type: 'large_van',
  maxLengthCm: 300,
  maxVolumeM3: 10,
  maxLoadKg: 1000,
} as const;

/** Also processes every deadline and job that is due at `now`. */
export async function setServerClock(now: Date | string) {
  await devApi.post('/clock', { now });
}

export function resetServerClock() {
  return setServerClock(new Date());
}

export type TestUser = Awaited<ReturnType<typeof signInUser>>;

/** Pass the returned `client` to any generated operation to call it as this user. */
export async function signInUser(email: string) {
  const { token, user } = (await devApi.post<SignInResult>('/sessions', { email })).data;
  return {
    id: user.id,
    email,
    token,
    client: createClient({ baseURL: API_URL, auth: token, throwOnError: true }),
  };
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function createUser(profile: Partial<ProfileForm> = {}) {
  const user = await signInUser(createEmail());
  const body: ProfileForm = {
    displayName: 'Alex P.',
    accountType: 'individual',
    phone: '06 39 98 00 00',
    ...profile,
  };
  await api.updateProfile({ client: user.client, body });
  return user;
}

/** Creates a user who signed in two days ago, so that a sensitive change needs a fresh code. */
export async function createUserWithOldSession() {
  await setServerClock(new Date(Date.now() - 2 * 24 * 3600 * 1000));
  const user = await createUser();
  await resetServerClock();
  return user;
}

export async function readSignInCode(email: string) {
  const { data: mails } = await devApi.get<{ subject: string }[]>('/mail', {
    params: { to: email },
  });
  return mails[0]!.subject.slice(0, 6);
}

export async function uploadPhoto({ client }: TestUser, purpose: PhotoPurpose) {
  const bytes = new Uint8Array(await readFile('tests/support/sofa.jpg'));
  return (
    await api.uploadPhoto({ client, query: { purpose }, body: bytes.buffer as unknown as Blob })
  ).data.id;
}

export interface ParcelOptions {
  sender?: TestUser;
  driver?: TestUser;
  form?: Partial<ParcelForm>;
}

/** A 60 € sofa with 1,000 € of cover, from Mâcon to Auxerre, 4 to 7 days from now. */
export async function createPublishedParcel(options: ParcelOptions = {}) {
  const sender =
    options.sender ?? (await createUser({ displayName: 'Camille R.', phone: '06 39 98 12 34' }));
  const form: ParcelForm = {
    title: 'Two-seat sofa',
    photoIds: options.form?.photoIds ?? [await uploadPhoto(sender, 'parcel')],
    lengthCm: 120,
    widthCm: 80,
    heightCm: 75,
    weightKg: 38,
    pickup: { placeId: PLACE_IDS.macon, addressLine: '14 rue Carnot', hasCarryingHelp: true },
    drop: { placeId: PLACE_IDS.auxerre, addressLine: '7 rue de Paris', floor: 2 },
    windowStart: addCalendarDays(getToday(), 4),
    windowEnd: addCalendarDays(getToday(), 7),
    suggestedPriceCents: 6000,
    coverLevelCents: 100_000,
    ...options.form,
  };
  const parcelId = (await api.publishParcel({ client: sender.client, body: form })).data.id;
  return { sender, form, parcelId, path: { parcelId } };
}

export type TestParcel = Awaited<ReturnType<typeof createPublishedParcel>>;

export async function sendOffer(
  { client }: TestUser,
  { path, form }: TestParcel,
  changes: Partial<OfferForm> = {},
) {
  const body = { priceCents: form.suggestedPriceCents, pickupDate: form.windowStart, ...changes };
  return (await api.createOffer({ client, path, body })).data;
}

export async function getShipment({ sender, path }: TestParcel) {
  return (await api.getShipment({ client: sender.client, path })).data;
}

export async function getOwnOffer({ client }: TestUser, { path }: TestParcel) {
  return (await api.getOwnOffer({ client, path })).data.offer;
}

/** Cancels on the terms that the preview shows. */
export async function cancelParcel({ client }: TestUser, { path }: TestParcel) {
  const { refundCents } = (await api.getCancellationPreview({ client, path })).data;
  const body = { expectedRefundCents: refundCents, reason: 'My plans changed' };
  await api.cancelParcel({ client, path, body });
}

export async function createOfferedParcel(options: ParcelOptions = {}) {
  const parcel = await createPublishedParcel(options);

  const driver =
    options.driver ??
    (await createUser({ displayName: 'Karim B.', phone: '06 39 98 56 78', vehicle: LARGE_VAN }));
  return { ...parcel, driver, offerId: (await sendOffer(driver, parcel)).id };
}

export async function createReservedParcel(options?: ParcelOptions) {
  const parcel = await createOfferedParcel(options);
  await api.acceptOffer({ client: parcel.sender.client, path: { offerId: parcel.offerId } });
  return parcel;
}

/** The fake gateway accepts any `expiryYear`. */
export async function createBookedParcel(
  options?: ParcelOptions,
  { number = '4242424242424242', expiryYear = 2040, saveCard = false } = {},
) {
  const parcel = await createReservedParcel(options);
  const card = { type: 'card', number, expiryMonth: 8, expiryYear, securityCode: '123' };
  const body = { cardToken: (await devApi.post('/gateway/tokens', card)).data.token, saveCard };
  await api.payForParcel({ client: parcel.sender.client, path: parcel.path, body });
  const { pickupCode, deliveryCode } = (await getShipment(parcel)).booking!;
  return { ...parcel, codes: { pickup: pickupCode, delivery: deliveryCode } };
}

export type TestBooking = Awaited<ReturnType<typeof createBookedParcel>>;

export async function submitHandover({ driver, path, codes }: TestBooking, action: HandoverAction) {
  const photoId = await uploadPhoto(driver, 'handover');
  const body = {
    clientId: randomUUID(),
    action,
    code: codes[action],
    photoId,
    deviceTime: new Date().toISOString(),
  };
  await api.submitHandover({ client: driver.client, path, body });
}

export async function createPickedUpParcel(options?: ParcelOptions) {
  const parcel = await createBookedParcel(options);
  await submitHandover(parcel, 'pickup');
  return parcel;
}

export async function createDeliveredParcel(options?: ParcelOptions) {
  const parcel = await createPickedUpParcel(options);
  await submitHandover(parcel, 'delivery');
  return parcel;
}

export async function createCompletedParcel(options?: ParcelOptions) {
  const parcel = await createDeliveredParcel(options);
  await api.confirmDelivery({ client: parcel.sender.client, path: parcel.path });
  return parcel;
}
