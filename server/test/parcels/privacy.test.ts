import { expect, it } from 'vitest';

import {
  createBookedParcel,
  createCompletedParcel,
  createPublishedParcel,
  getShipment,
  PLACE_IDS,
} from '../support/parcels.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it("shows a visitor only a stop's town and access", async () => {
  const pickup = {
    placeId: PLACE_IDS.macon,
    addressLine: '14 rue Carnot',
    floor: 2,
    contactName: 'Odile',
    contactPhone: '06 39 98 44 55',
    instructions: 'Door code 1942',
  };
  const { parcelId } = await createPublishedParcel({ form: { pickup } });
  const visitor = await createUser();
  expect((await visitor.get(`/parcels/${parcelId}`)).body.pickup).toEqual({
    townName: 'Mâcon',
    floor: 2,
    hasLift: false,
    hasCarryingHelp: false,
    hours: [],
  });
});

it("hides the sender's phone number and e-mail from a visitor", async () => {
  const { parcelId } = await createPublishedParcel();
  const visitor = await createUser();
  const { text } = await visitor.get(`/parcels/${parcelId}`).expect(200);
  expect(text).not.toMatch(/\+33639981234|@example\.com/);
});

it('keeps the delivery code out of the parcel that the booked driver reads', async () => {
  const { driver, parcelId, codes } = await createBookedParcel();
  const { text } = await driver.get(`/parcels/${parcelId}`).expect(200);
  expect(text).not.toContain(`"${codes.delivery}"`);
});

it("gives the sender the driver's phone number once booked", async () => {
  expect((await getShipment(await createBookedParcel())).booking.driverPhone).toBe('+33639985678');
});

it("hides the driver's phone number again after completion", async () => {
  expect((await getShipment(await createCompletedParcel())).booking.driverPhone).toBeNull();
});
