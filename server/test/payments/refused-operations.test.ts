import { describe, expect, it } from 'vitest';

import { CancellationService } from '../../src/modules/cancellation/cancellation.service.js';
import { ParcelStatusService } from '../../src/modules/parcels/parcel-status.service.js';
import { OperationsService } from '../../src/modules/payments/operations.service.js';
import { createBookedParcel, createPickedUpParcel, getShipment } from '../support/parcels.js';
import {
  cancelParcel,
  getLatestOperation,
  listGatewayAuthorizations,
} from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';

useTestServer();

const NOT_ALLOWED = { body: { code: 'action_not_allowed' } };

async function retryOperation({ id }: { id: string }) {
  await server.database.runInTransaction(() =>
    server.app.get(OperationsService).retryRefusedOperation(id),
  );
  await runJobs();
}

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
  async function createRefusedPickup() {
    injectDelayedCaptureRefusal();
    const parcel = await createPickedUpParcel();
    await advanceClock({ minutes: 1 });
    return { ...parcel, capture: await getLatestOperation(parcel.parcelId, 'capture') };
  }

  it('leaves the delivery under way', async () => {
    expect((await getShipment(await createRefusedPickup())).status).toBe('picked_up');
  });

  it('waits for an agent', async () => {
    const { capture } = await createRefusedPickup();
    expect(capture).toMatchObject({ status: 'refused', isResolved: false });
  });

  it('charges the card when it is retried', async () => {
    const { parcelId, capture } = await createRefusedPickup();
    await retryOperation(capture);
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([{ status: 'captured' }]);
  });

  it('cannot be retried once an agent has refunded the parcel', async () => {
    const { parcelId, capture } = await createRefusedPickup();
    await server.app
      .get(ParcelStatusService)
      .transitionParcel(parcelId, { status: 'disputed', actorRole: 'agent' });
    await server.app
      .get(CancellationService)
      .cancelWithFullRefund(parcelId, { actorRole: 'agent' });
    await runJobs();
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

describe('a refused refund', () => {
  async function createRefusedRefund() {
    const { sender, parcelId } = await createBookedParcel();
    server.paymentGateway.injectFault('refund', 'refuse');
    await cancelParcel(sender, parcelId);
    await runJobs();
    return { parcelId, refund: await getLatestOperation(parcelId, 'refund') };
  }

  it('reaches the card when it is retried', async () => {
    const { parcelId, refund } = await createRefusedRefund();
    await retryOperation(refund);
    expect(await listGatewayAuthorizations(parcelId)).toMatchObject([{ refundedCents: 8600 }]);
  });

  it('is retried once when two agents ask together', async () => {
    const { refund } = await createRefusedRefund();
    const results = await Promise.allSettled([retryOperation(refund), retryOperation(refund)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
