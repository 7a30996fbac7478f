import { randomUUID } from 'node:crypto';

import pg from 'pg';
import supertest from 'supertest';
import { vi } from 'vitest';

import { buildParcelForm, getShipment, sendOffer } from '../support/parcels.js';
import { type TestUser, uploadPhoto } from '../support/users.js';
import { getWallet, listPayouts } from '../support/wallets.js';
import { POLLING } from './server-process.js';

// Each step uses only the API and the token URL that it gives, as a phone does.

interface Parties {
  sender: TestUser;
  driver: TestUser;
}

const CARD = { number: '4242424242424242', expiryMonth: 12, expiryYear: 2099, securityCode: '123' };

async function createToken(user: TestUser, details: object) {
  const { paymentTokenUrl } = await getWallet(user);
  return (await supertest(paymentTokenUrl).post('').send(details).expect(200)).body;
}

export async function saveIban(driver: TestUser, iban: string) {
  const { token, last4 } = await createToken(driver, {
    type: 'bank_account',
    iban,
    holderName: 'Alex Petit',
  });
  await driver.put('/wallet/payout-account', { accountToken: token, last4 }).expect(204);
}

/** Pays with `savedCardId`, or else with a new card, which it saves. */
export async function bookWithCard({ sender, driver }: Parties, savedCardId?: string) {
  const form = buildParcelForm({ photoIds: [await uploadPhoto(sender, 'parcel')] }, new Date());
  const parcelId: string = (await sender.post('/parcels', form).expect(200)).body.id;
  const { body: offer } = await sendOffer(driver, { parcelId, form }).expect(200);
  await sender.post(`/offers/${offer.id}/accept`).expect(200);
  const card = savedCardId
    ? { savedCardId }
    : { cardToken: (await createToken(sender, { type: 'card', ...CARD })).token, saveCard: true };
  await sender
    .post(`/parcels/${parcelId}/checkout`, { ...card, clientId: randomUUID() })
    .expect(200);
  return { sender, driver, parcelId };
}

export async function deliverAndPayOut({
  sender,
  driver,
  parcelId,
}: Parties & { parcelId: string }) {
  const { booking } = await getShipment({ sender, parcelId });
  for (const [action, code] of [
    ['pickup', booking.pickupCode],
    ['delivery', booking.deliveryCode],
  ]) {
    const photoId = await uploadPhoto(driver, 'handover');
    const form = { clientId: randomUUID(), action, code, photoId, deviceTime: new Date() };
    await driver.post(`/parcels/${parcelId}/handovers`, form).expect(200);
  }
  await sender.post(`/parcels/${parcelId}/confirm`).expect(204);
  await vi.waitUntil(async () => (await getWallet(driver)).transferableCents > 0, POLLING);
  await driver.post('/wallet/payouts').expect(200);
  await vi.waitUntil(async () => (await listPayouts(driver))[0]?.status === 'paid', POLLING);
}

/** Has the process read the gateway's feed now, instead of at the next minute. */
export async function enqueueFeedRead(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query("select graphile_worker.add_job('process_gateway_events')");
  await client.end();
}
