import { expect, it } from 'vitest';

import {
  createCompletedParcel,
  createDeliveredParcel,
  createPickedUpParcel,
  getShipment,
} from '../support/parcels.js';
import { advanceClock, advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

function listReminders(userId: string) {
  return server.pushSender
    .listPushes(userId)
    .filter(({ title }) => title === 'Did it arrive safely?');
}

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

it('reminds the sender once, a day after the delivery', async () => {
  const { sender } = await createDeliveredParcel();
  await advanceClock({ hours: 24 });
  await advanceClock({ hours: 1 });
  expect(listReminders(sender.id)).toHaveLength(1);
});

it('holds a reminder that is due at night until 08:00', async () => {
  await advanceClockTo('2027-03-08T21:30:00+01:00');
  const { sender } = await createDeliveredParcel();

  await advanceClockTo('2027-03-10T07:59:00+01:00');
  expect(listReminders(sender.id)).toEqual([]);

  await advanceClockTo('2027-03-10T08:00:00+01:00');
  expect(listReminders(sender.id)).toHaveLength(1);
});

it('tells the sender that the CO2 saving is an estimate', async () => {
  const { sender } = await createDeliveredParcel();
  await advanceClock({ hours: 48 });
  expect(server.pushSender.listPushes(sender.id)[0]?.body).toContain('an estimated 25 kg of CO₂');
});

it('uses no-break spaces around French punctuation, from the offer to the completion', async () => {
  const [sender, driver] = [await createUser({ locale: 'fr' }), await createUser({ locale: 'fr' })];
  await createDeliveredParcel({ sender, driver });
  await advanceClock({ hours: 24 });
  await advanceClock({ hours: 24 });

  const text = [sender, driver]
    .flatMap(({ id }) => server.pushSender.listPushes(id))
    .map(({ title, body }) => `${title}\n${body}`)
    .join('\n');
  expect(text).toContain('«\u00A0Two-seat sofa\u00A0»');
  expect(text).not.toMatch(/« | [»?!:]/);
});
