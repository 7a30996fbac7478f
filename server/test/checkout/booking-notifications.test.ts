import { expect, it, vi } from 'vitest';

import { createBookedParcel, createReservedParcel, payForParcel } from '../support/parcels.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';

useTestServer();

const BOOKING_TITLE = 'Your delivery is booked';

it.each([
  ['sender', 'Your delivery is booked'],
  ['driver', 'Your route sheet is ready'],
] as const)('e-mails the %s', async (role, expectedSubject) => {
  const parcel = await createBookedParcel();
  expect(server.inbox.listMails(parcel[role].email)[0]?.subject).toBe(expectedSubject);
});

it('names the driver, the route and the day in the booking e-mail', async () => {
  const { sender } = await createBookedParcel();
  expect(server.inbox.listMails(sender.email)[0]?.text).toMatch(
    /Karim B\..*Mâcon → Auxerre.*12 March/s,
  );
});

it('sends no push to a sender whose payment is approved at once', async () => {
  const { sender } = await createBookedParcel();
  expect(await listPushTitles(sender)).not.toContain(BOOKING_TITLE);
});

it('pushes the sender a booking made after a gateway timeout', async () => {
  const parcel = await createReservedParcel();
  server.paymentGateway.injectFault('authorize', 'timeout_before_effect');
  await payForParcel(parcel);
  await advanceClock({ minutes: 1 });
  expect(await listPushTitles(parcel.sender)).toContain(BOOKING_TITLE);
});

it('pushes the sender a booking made after their request failed', async () => {
  const parcel = await createReservedParcel();
  vi.spyOn(server.paymentGateway, 'authorize').mockRejectedValueOnce(
    new Error('Injected failure.'),
  );
  await payForParcel(parcel);
  await advanceClock({ minutes: 1 });
  expect(await listPushTitles(parcel.sender)).toContain(BOOKING_TITLE);
});
