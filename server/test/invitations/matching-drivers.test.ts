import { beforeEach, describe, expect, it } from 'vitest';

import {
  createCompletedParcel,
  createPublishedParcel,
  createReservedParcel,
  sendOffer,
  type TestParcel,
} from '../support/parcels.js';
import {
  CAR,
  clearParcelsAndAlerts,
  createAlert,
  createVisibleDriver,
  getTown,
  insertAlertCopies,
} from '../support/routes.js';
import { server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';

useTestServer();
beforeEach(clearParcelsAndAlerts);

async function listDrivers({ sender, parcelId }: TestParcel) {
  return (await sender.get(`/parcels/${parcelId}/matching-drivers`).expect(200)).body.items;
}

async function listDriverIds(parcel: TestParcel) {
  return (await listDrivers(parcel)).map(({ driver }: { driver: TestUser }) => driver.id);
}

// The parcel goes from Mâcon to Auxerre, from Friday 12 to Monday 15 March.
describe('the drivers to invite', () => {
  it.each([{ weekdays: [] }, { weekdays: [7] }, { date: '2027-03-14' }])(
    'include one whose visible alert has %j',
    async (changes) => {
      const driver = await createVisibleDriver(changes);

      expect(await listDriverIds(await createPublishedParcel())).toEqual([driver.id]);
    },
  );

  it.each([{ weekdays: [3] }, { date: '2027-03-16' }, { active: false }])(
    'leave out one whose visible alert has %j',
    async (changes) => {
      await createVisibleDriver(changes);

      expect(await listDrivers(await createPublishedParcel())).toEqual([]);
    },
  );

  it('leave out one who goes the other way', async () => {
    await createVisibleDriver({
      origin: await getTown('paris'),
      destination: await getTown('lyon'),
    });

    expect(await listDrivers(await createPublishedParcel())).toEqual([]);
  });

  it('include one whose alert comes after those of 500 who go the other way', async () => {
    const reverseRoute = { origin: await getTown('paris'), destination: await getTown('lyon') };
    await insertAlertCopies(await createVisibleDriver(reverseRoute), 500);
    const driver = await createVisibleDriver();

    expect(await listDriverIds(await createPublishedParcel())).toEqual([driver.id]);
  });

  it('are 20 at most', async () => {
    await insertAlertCopies(await createVisibleDriver(), 25);

    expect(await listDrivers(await createPublishedParcel())).toHaveLength(20);
  });

  it('leave out one whose vehicle is too small', async () => {
    await createVisibleDriver();

    expect(await listDrivers(await createPublishedParcel({ form: { lengthCm: 220 } }))).toEqual([]);
  });

  it('leave out one who has blocked the sender', async () => {
    const parcel = await createPublishedParcel();
    await blockUser(await createVisibleDriver(), parcel.sender);

    expect(await listDrivers(parcel)).toEqual([]);
  });

  it('leave out one who is suspended', async () => {
    const driver = await createUser({ vehicle: CAR, suspendedAt: server.clock.now() });
    await createAlert({ isVisibleToSenders: true }, driver);

    expect(await listDrivers(await createPublishedParcel())).toEqual([]);
  });

  it('leave out one whose offer is pending', async () => {
    const parcel = await createPublishedParcel();
    await sendOffer(await createVisibleDriver(), parcel).expect(200);

    expect(await listDrivers(parcel)).toEqual([]);
  });

  it('are none once an offer is accepted', async () => {
    await createVisibleDriver();

    expect(await listDrivers(await createReservedParcel())).toEqual([]);
  });

  it('start with one who has delivered for the sender, even with no alert', async () => {
    const newDriver = await createVisibleDriver();
    const { sender, driver } = await createCompletedParcel();

    expect(await listDrivers(await createPublishedParcel({ sender }))).toMatchObject([
      { driver: { id: driver.id }, hasDeliveredBefore: true, trip: null },
      { driver: { id: newDriver.id }, hasDeliveredBefore: false },
    ]);
  });

  it('are sorted by detour', async () => {
    const fartherDriver = await createVisibleDriver({
      destination: await getTown('sens'),
      corridorKm: 50,
    });
    const nearerDriver = await createVisibleDriver({
      origin: await getTown('macon'),
      destination: await getTown('auxerre'),
    });

    expect(await listDriverIds(await createPublishedParcel())).toEqual([
      nearerDriver.id,
      fartherDriver.id,
    ]);
  });
});

describe('the privacy of alerts', () => {
  const HOME = { label: '8 rue Secrète', latitude: 46.3012, longitude: 4.8267 };

  /** Every response that the sender can get about `driver` and the parcel. */
  async function listResponses({ sender, parcelId }: TestParcel, driver: TestUser) {
    const responses = [
      await sender.get(`/parcels/${parcelId}/matching-drivers`),
      await sender.get(`/parcels/${parcelId}`),
      await sender.get(`/parcels/${parcelId}/offers`),
      await sender.get(`/shipments/${parcelId}`),
      await sender.get(`/users/${driver.id}`),
      await sender.get('/alerts'),
    ];
    return responses.map(({ status, body }) => ({ status, body }));
  }

  it('hides an alert by default', async () => {
    expect((await createAlert()).alert.isVisibleToSenders).toBe(false);
  });

  it('changes no response to a sender when their past driver saves a hidden alert', async () => {
    const { sender, driver } = await createCompletedParcel({
      driver: await createUser({ vehicle: CAR }),
    });
    const parcel = await createPublishedParcel({ sender });
    const expectedResponses = await listResponses(parcel, driver);

    await createAlert({ origin: HOME }, driver);

    expect(await listResponses(parcel, driver)).toEqual(expectedResponses);
  });

  it('refuses to invite a driver with a hidden alert as it does one with none', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    const driver = await createUser({ vehicle: CAR });
    const inviteDriver = () =>
      sender.post(`/parcels/${parcelId}/invitations`, { driverId: driver.id }).expect(409);
    const { body: expectedBody } = await inviteDriver();

    await createAlert({}, driver);

    expect((await inviteDriver()).body).toEqual(expectedBody);
  });

  it('stops listing a driver who switches the alert back to hidden', async () => {
    const { driver, alert } = await createAlert(
      { isVisibleToSenders: true },
      await createUser({ vehicle: CAR }),
    );

    await driver.put(`/alerts/${alert.id}`, { ...alert, isVisibleToSenders: false }).expect(200);

    expect(await listDrivers(await createPublishedParcel())).toEqual([]);
  });

  it('shows only the end towns and the days of a visible alert', async () => {
    await createVisibleDriver({
      origin: HOME,
      stops: [await getTown('auxerre')],
      destination: await getTown('sens'),
      weekdays: [5],
    });

    const [{ trip }] = await listDrivers(await createPublishedParcel());

    expect(trip).toEqual({
      originTown: 'Mâcon',
      destinationTown: 'Sens',
      weekdays: [5],
      date: null,
      detourMinutes: null,
    });
  });

  it('shows the same detour wherever in its town an alert starts', async () => {
    await createVisibleDriver({ origin: HOME });
    await createVisibleDriver({ origin: { label: 'Mâcon', latitude: 46.36, longitude: 4.84 } });

    const [first, second] = await listDrivers(await createPublishedParcel());

    expect(first.trip).toEqual(second.trip);
  });

  it('shows of the driver only the public profile', async () => {
    const driver = await createVisibleDriver();
    const parcel = await createPublishedParcel();

    const [listedDriver] = await listDrivers(parcel);

    expect((await parcel.sender.get(`/users/${driver.id}`)).body).toMatchObject(
      listedDriver.driver,
    );
  });
});
