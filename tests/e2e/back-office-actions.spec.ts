import { expect } from '@playwright/test';

import { getAccount } from '@api/sdk.gen';
import {
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  createUser,
  getShipment,
  submitHandover,
} from '../support/api';
import { test } from './support/back-office';
import { createLockedParcel, createRefusedPayout } from './support/back-office-data';

const REASON = 'Agreed with both by phone.';

const PARCEL_ACTIONS = [
  { label: 'Take down', createParcel: createPublishedParcel, expectedStatus: 'cancelled' },
  { label: 'Mark as picked up', createParcel: createBookedParcel, expectedStatus: 'picked_up' },
  { label: 'Open a dispute', createParcel: createPickedUpParcel, expectedStatus: 'disputed' },
];

for (const { label, createParcel, expectedStatus } of PARCEL_ACTIONS) {
  test(`"${label}" makes the parcel ${expectedStatus}`, async ({ office }) => {
    const parcel = await createParcel();
    await office.openPage(`parcels/${parcel.parcelId}`);

    await office.runAction(label, REASON);

    expect((await getShipment(parcel)).status).toBe(expectedStatus);
  });
}

test('"Unlock code" lets the driver pick up', async ({ office }) => {
  const parcel = await createLockedParcel();
  await office.openPage(`parcels/${parcel.parcelId}`);

  await office.runAction('Unlock code', REASON);
  await submitHandover(parcel, 'pickup');

  expect((await getShipment(parcel)).status).toBe('picked_up');
});

test('"Suspend account" suspends the user', async ({ office }) => {
  const { id, client } = await createUser();
  await office.openPage(`users/${id}`);

  await office.runAction('Suspend account', REASON);

  expect((await getAccount({ client })).data.isSuspended).toBe(true);
});

test('lists a retried payout in the audit log, with its reason', async ({ office, page }) => {
  const { driver } = await createRefusedPayout();
  await office.openPage(`users/${driver.id}?tab=payments`);

  await office.runAction('Retry', REASON);
  await office.selectTab('Agent actions');

  await expect(page.getByRole('row', { name: 'Retried a payment' })).toContainText(REASON);
});
