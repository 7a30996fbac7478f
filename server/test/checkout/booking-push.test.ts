import { expect, it, vi } from 'vitest';

import { createBookedParcel, createReservedParcel, payForParcel } from '../support/parcels.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';

useTestServer();

const BOOKING_TITLE = 'Your delivery is booked';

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
