import { expect, it } from 'vitest';

import { LedgerService } from '../../src/modules/ledger/ledger.service.js';
import {
  createCompletedParcel,
  createDeliveredParcel,
  createPickedUpParcel,
  getShipment,
} from '../support/parcels.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';

useTestServer();

it("credits the agreed price to the driver's wallet", async () => {
  const { driver } = await createCompletedParcel();
  expect(await server.app.get(LedgerService).getWalletBalance(driver.id)).toBe(6000);
});

it.each(['sender', 'driver'] as const)('adds 25 kg of CO2 to the %s', async (role) => {
  const parcel = await createCompletedParcel();
  expect((await parcel[role].get('/me')).body.co2SavedKg).toBe(25);
});

it('refuses a confirmation before delivery', async () => {
  const { sender, parcelId } = await createPickedUpParcel();
  expect((await sender.post(`/parcels/${parcelId}/confirm`)).body.code).toBe('action_not_allowed');
});

it('waits the whole 48 hours for the sender', async () => {
  const parcel = await createDeliveredParcel();
  await advanceClock({ hours: 47, minutes: 59 });
  expect((await getShipment(parcel)).status).toBe('delivered');
});

it('completes an unconfirmed delivery after 48 hours', async () => {
  const parcel = await createDeliveredParcel();
  await advanceClock({ hours: 48 });
  expect((await getShipment(parcel)).events.at(-1)).toMatchObject({
    status: 'completed',
    actorRole: 'system',
  });
});

it('reminds the sender once before the deadline', async () => {
  const { sender } = await createDeliveredParcel();
  await advanceClock({ hours: 36 });
  await advanceClock({ hours: 1 });
  const reminders = server.pushSender
    .listPushes(sender.id)
    .filter(({ title }) => title === 'Did it arrive safely?');
  expect(reminders).toHaveLength(1);
});

it('tells the sender that the CO2 saving is an estimate', async () => {
  const { sender } = await createDeliveredParcel();
  await advanceClock({ hours: 48 });
  expect(server.pushSender.listPushes(sender.id)[0]?.body).toContain('an estimated 25 kg of CO₂');
});
