import { describe, expect, it } from 'vitest';

import { createRefusedCapture, createRefusedRefund, postAsAgent } from '../support/back-office.js';
import { createBookedParcel, getShipment } from '../support/parcels.js';
import {
  cancelParcel,
  getLatestOperation,
  listGatewayAuthorizations,
  retryOperation,
} from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';

useTestServer();

const NOT_ALLOWED = { body: { code: 'action_not_allowed' } };

/** The next capture stays pending, and is refused when the clock next advances. */
function injectDelayedCaptureRefusal() {
  server.paymentGateway.injectFault('capture', 'timeout_before_effect');
  server.paymentGateway.injectFault('capture', 'refuse');
}

describe('a capture refused before pickup', () => {
  function createRefusedBooking() {
    server.paymentGateway.injectFault('capture', 'refuse');
    return createBookedParcel();
  }

  it('cancels the parcel', async () => {
    const { events } = await getShipment(await createRefusedBooking());
    expect(events.at(-1)).toMatchObject({ status: 'cancelled', actorRole: 'system' });
  });

  it('voids the authorization', async () => {
    const { parcelId } = await createRefusedBooking();
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([{ status: 'voided' }]);
  });

  it('cannot be retried', async () => {
    const capture = await getLatestOperation((await createRefusedBooking()).parcelId, 'capture');
    await expect(retryOperation(capture)).rejects.toMatchObject(NOT_ALLOWED);
  });
});

describe('a capture refused after pickup', () => {
  it('leaves the parcel picked up', async () => {
    expect((await getShipment(await createRefusedCapture())).status).toBe('picked_up');
  });

  it('waits for an agent', async () => {
    const capture = await getLatestOperation((await createRefusedCapture()).parcelId, 'capture');
    expect(capture).toMatchObject({ status: 'refused', isResolved: false });
  });

  it('cannot be retried once an agent has refunded the parcel', async () => {
    const { parcelId } = await createRefusedCapture();
    await postAsAgent(`disputes/${parcelId}`);
    await postAsAgent(`disputes/${parcelId}/settlement`, { outcome: 'refund' });
    await runJobs();
    const capture = await getLatestOperation(parcelId, 'capture');
    await expect(retryOperation(capture)).rejects.toMatchObject(NOT_ALLOWED);
  });
});

describe('a capture refused after a cancellation', () => {
  it('needs no agent when the refund is full', async () => {
    injectDelayedCaptureRefusal();
    const { sender, parcelId } = await createBookedParcel();
    await cancelParcel(sender, parcelId);
    await advanceClock({ minutes: 1 });
    expect(await getLatestOperation(parcelId, 'capture')).toMatchObject({
      status: 'refused',
      isResolved: true,
    });
  });

  it('delays a partial refund until the capture is retried', async () => {
    injectDelayedCaptureRefusal();
    const { sender, parcelId } = await createBookedParcel({ form: { windowStart: '2027-03-09' } });
    await cancelParcel(sender, parcelId);
    await advanceClock({ minutes: 1 });
    await retryOperation(await getLatestOperation(parcelId, 'capture'));
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([
      { status: 'captured', refundedCents: 6880 },
    ]);
  });
});

it('retries a refused refund once for two concurrent requests', async () => {
  const refund = await getLatestOperation((await createRefusedRefund()).parcelId, 'refund');
  const results = await Promise.allSettled([retryOperation(refund), retryOperation(refund)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});
