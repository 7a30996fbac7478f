import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createPublishedParcel, getShipment, payForParcel } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { listPushes } from '../support/pushes.js';
import { advanceClock, runJobs, server } from '../support/test-server.js';
import { uploadPhoto } from '../support/users.js';
import { listPayouts } from '../support/wallets.js';
import { getRecordedUser, manifest, useUpgradedServer } from './upgraded-server.js';

useUpgradedServer();

const { parcelIds } = manifest;

// What the worker does in its first minute after the upgrade.
beforeAll(() => advanceClock({ minutes: 1 }));

async function getParcelStatus(parcelId: string) {
  return (await getShipment({ sender: getRecordedUser('sender'), parcelId })).status;
}

async function getGatewayAuthorization(parcelId: string) {
  const { rows } = await server.database.pool.query(
    'select provider_ref from payments where parcel_id = $1',
    [parcelId],
  );
  return server.paymentGateway.authorizations.get(rows[0].provider_ref);
}

async function countDriverPushes(parcelId: string) {
  const pushes = await listPushes(manifest.users.driver);
  return pushes.filter((push) => push.data.url.includes(parcelId)).length;
}

describe('work that was queued', () => {
  it('captures the payment whose capture had no answer', async () => {
    expect(await getGatewayAuthorization(parcelIds.capturePending)).toMatchObject({
      status: 'captured',
      amountCents: 8600,
    });
  });

  it('pays the payout that had no answer', async () => {
    expect(await listPayouts(getRecordedUser('professional'))).toEqual([
      { amountCents: 3500, status: 'paid' },
    ]);
  });

  it('sends the refund', async () => {
    expect((await getGatewayAuthorization(parcelIds.refundQueued))?.refundedCents).toBe(8600);
  });

  it('sends the push about a cancellation once', async () => {
    expect(await countDriverPushes(parcelIds.refundQueued)).toBe(1);
  });

  it('sends the e-mail about a cancellation once', () => {
    const mails = server.inbox.listMails(manifest.users.driver.email);
    expect(mails.filter(({ text }) => text.includes('Bookcase'))).toHaveLength(1);
  });

  it('matches the parcel that was just published with a stored alert', async () => {
    expect(await countDriverPushes(parcelIds.matchingQueued)).toBe(1);
  });
});

it('matches a new parcel with a stored alert', async () => {
  const { parcelId } = await createPublishedParcel();
  expect(await countDriverPushes(parcelId)).toBe(1);
});

it('books a parcel whose offer was accepted', async () => {
  await payForParcel({ sender: getRecordedUser('sender'), parcelId: parcelIds.reserved });
  expect(await getParcelStatus(parcelIds.reserved)).toBe('booked');
});

it('books a parcel whose offer was pending', async () => {
  const sender = getRecordedUser('sender');
  await sender.post(`/offers/${manifest.pendingOfferId}/accept`).expect(200);
  await payForParcel({ sender, parcelId: parcelIds.published });
  expect(await getParcelStatus(parcelIds.published)).toBe('booked');
});

it('cancels a booking that has no invoice', async () => {
  await cancelParcel(getRecordedUser('sender'), parcelIds.capturePending);
  expect(await getParcelStatus(parcelIds.capturePending)).toBe('cancelled');
});

it('finishes a booking under way and pays it out', async () => {
  const driver = getRecordedUser('driver');
  for (const action of ['pickup', 'delivery'] as const) {
    const photoId = await uploadPhoto(driver, 'handover');
    const form = { action, photoId, code: manifest.codes[action], deviceTime: server.clock.now() };
    await driver
      .post(`/parcels/${parcelIds.booked}/handovers`, { ...form, clientId: randomUUID() })
      .expect(200);
  }
  await getRecordedUser('sender').post(`/parcels/${parcelIds.booked}/confirm`).expect(204);
  await driver.post('/wallet/payouts').expect(200);
  await runJobs();

  // The booking's 60 €, with the 45.50 € that the wallet already held.
  expect((await listPayouts(driver))[0]).toEqual({ amountCents: 10_550, status: 'paid' });
});
