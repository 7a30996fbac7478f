import { describe, expect, it } from 'vitest';

import { HandoverRepository } from '../../src/modules/handover/handover.repository.js';
import { ACTION_REASON, getAsAgent, postAsAgent } from '../support/back-office.js';
import { createDisputedParcel } from '../support/disputes.js';
import {
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  getShipment,
  type ParcelOptions,
  submitHandover,
} from '../support/parcels.js';
import { getLatestOperation, getWalletBalance } from '../support/payments.js';
import { listPushTitles } from '../support/pushes.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';

useTestServer();

const PICKUP = { action: 'pickup' } as const;

/** A booked parcel after 20 wrong pickup codes. */
async function createBlockedParcel(options?: ParcelOptions) {
  const parcel = await createBookedParcel(options);
  await server.app
    .get(HandoverRepository)
    .saveCodeLock({ ...PICKUP, parcelId: parcel.parcelId, wrongEntryCount: 20, lockedUntil: null });
  return parcel;
}

describe.each([
  { action: 'cancel_parcel', path: 'cancel' },
  { action: 'complete_handover', path: 'handovers' },
  { action: 'unlock_code', path: 'unlock-code' },
])('$action', ({ action, path }) => {
  it('is in the audit log with its reason', async () => {
    const { parcelId } = await createBlockedParcel();

    await postAsAgent(`parcels/${parcelId}/${path}`, PICKUP);

    expect((await getAsAgent('audit-entries', { parcelId })).items).toMatchObject([
      { action, reason: ACTION_REASON },
    ]);
  });

  it('needs a reason', async () => {
    const { parcelId } = await createBlockedParcel();

    const response = await postAsAgent(`parcels/${parcelId}/${path}`, { ...PICKUP, reason: ' ' });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'reason' }]);
  });

  it("is refused to the agent who is the parcel's driver", async () => {
    const { parcelId, driver } = await createBlockedParcel({ driver: await createAgent() });

    const response = await postAsAgent(`parcels/${parcelId}/${path}`, PICKUP, driver);

    expect(response.body.code).toBe('agent_is_party');
  });
});

describe('cancelling', () => {
  it('takes down a published parcel', async () => {
    const parcel = await createPublishedParcel();

    await postAsAgent(`parcels/${parcel.parcelId}/cancel`);

    expect((await getShipment(parcel)).status).toBe('cancelled');
  });

  it('refunds a booking in full, even within 24 h of its window', async () => {
    const { parcelId } = await createBookedParcel({ form: { windowStart: '2027-03-09' } });

    await postAsAgent(`parcels/${parcelId}/cancel`);
    await runJobs();

    expect(await getLatestOperation(parcelId, 'refund')).toMatchObject({
      amountCents: 8600,
      status: 'approved',
    });
  });

  it('leaves a disputed parcel to its settlement', async () => {
    const { parcelId } = await createDisputedParcel();

    expect((await postAsAgent(`parcels/${parcelId}/cancel`)).body.code).toBe('action_not_allowed');
  });
});

describe('marking a handover done', () => {
  it('moves the parcel one step, even when sent twice', async () => {
    const parcel = await createBookedParcel();

    await postAsAgent(`parcels/${parcel.parcelId}/handovers`, PICKUP);
    await postAsAgent(`parcels/${parcel.parcelId}/handovers`, PICKUP);

    expect((await getShipment(parcel)).status).toBe('picked_up');
  });

  it('pays the driver 48 h after a delivery', async () => {
    const { parcelId, driver } = await createPickedUpParcel();

    await postAsAgent(`parcels/${parcelId}/handovers`, { action: 'delivery' });
    await advanceClock({ hours: 48 });

    expect(await getWalletBalance(driver)).toBe(6000);
  });
});

describe('unlocking a code', () => {
  it('lets the driver enter it', async () => {
    const parcel = await createBlockedParcel();

    await postAsAgent(`parcels/${parcel.parcelId}/unlock-code`, PICKUP);
    await submitHandover(parcel, 'pickup');

    expect((await getShipment(parcel)).status).toBe('picked_up');
  });

  it('is offered while the code is locked', async () => {
    const { parcelId } = await createBlockedParcel();

    expect((await getAsAgent(`parcels/${parcelId}`)).allowedActions).toContain('unlock_code');
  });

  it('is refused when the code is not locked', async () => {
    const { parcelId } = await createBookedParcel();

    const response = await postAsAgent(`parcels/${parcelId}/unlock-code`, PICKUP);

    expect(response.body.code).toBe('action_not_allowed');
  });
});

it('tells the driver of a handover that an agent records', async () => {
  const { driver, parcelId } = await createBookedParcel();
  await postAsAgent(`parcels/${parcelId}/handovers`, { action: 'pickup' });
  expect(await listPushTitles(driver)).toContain('Support recorded the pickup');
});
