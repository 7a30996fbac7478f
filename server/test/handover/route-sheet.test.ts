import { expect, it } from 'vitest';

import { ParcelWritesRepository } from '../../src/modules/parcels/parcel-writes.repository.js';
import {
  createBookedParcel,
  createCompletedParcel,
  createReservedParcel,
  payForParcel,
  submitHandover,
} from '../support/parcels.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';
import type { TestUser } from '../support/users.js';

useTestServer();

async function getRouteSheet({ driver, parcelId }: { driver: TestUser; parcelId: string }) {
  return (await driver.get(`/parcels/${parcelId}/route-sheet`)).body;
}

it("gives the booked driver the addresses, the sender's phone and the pickup code", async () => {
  const parcel = await createBookedParcel();

  expect((await getRouteSheet(parcel)).access).toMatchObject({
    pickup: { addressLine: '14 rue Carnot' },
    drop: { addressLine: '7 rue de Paris' },
    senderPhone: '+33639981234',
    pickupCode: parcel.codes.pickup,
  });
});

it('issues no route sheet before payment', async () => {
  expect((await getRouteSheet(await createReservedParcel())).code).toBe('forbidden');
});

it('withdraws the addresses at completion', async () => {
  expect((await getRouteSheet(await createCompletedParcel())).access).toBeNull();
});

it('states when a lock ends', async () => {
  const parcel = await createBookedParcel();
  await Promise.all(
    Array.from({ length: 5 }, () =>
      submitHandover(parcel, 'pickup', { code: parcel.codes.delivery }),
    ),
  );

  expect((await getRouteSheet(parcel)).codeLockedUntil).toBe('2027-03-08T08:15:00.000Z');
});

it('puts the delivery code in no response, push or e-mail of the driver', async () => {
  const codes = { pickup: '4827', delivery: '9153' };
  const parcel = { ...(await createReservedParcel()), codes };
  const { driver, parcelId } = parcel;
  await server.app
    .get(ParcelWritesRepository)
    .updateParcel(parcelId, { pickupCode: codes.pickup, deliveryCode: codes.delivery });
  await payForParcel(parcel);

  const responses = [
    await submitHandover(parcel, 'pickup'),
    await submitHandover(parcel, 'delivery', { code: '0000' }),
    await driver.get(`/parcels/${parcelId}`),
    await driver.get(`/parcels/${parcelId}/route-sheet`),
    await driver.get(`/parcels/${parcelId}/own-offer`),
    await driver.get(`/shipments/${parcelId}`),
    await driver.get('/deliveries'),
    await driver.get('/delivery-days'),
  ];
  await runJobs();
  const receivedText = JSON.stringify([
    responses.map((response) => response.body),
    server.pushSender.listPushes(driver.id),
    server.inbox.listMails(driver.email),
  ]);
  // A random id can contain any four digits.
  const textWithoutIds = receivedText.replaceAll(/[\da-f-]{36}/g, '');

  expect(textWithoutIds).toContain(codes.pickup);
  expect(textWithoutIds).not.toContain(codes.delivery);
});
