import { expect } from '@playwright/test';

import * as api from '@api/sdk.gen';
import { createBookedParcel, createCompletedParcel, submitHandover } from '../../support/api';
import { setPayoutAccount, TEST_IBANS } from '../../support/wallets';

/** A booked parcel whose pickup is locked after 5 wrong codes. */
export async function createLockedParcel() {
  const parcel = await createBookedParcel();
  const codes = { ...parcel.codes, pickup: parcel.codes.pickup === '0000' ? '1111' : '0000' };
  for (let entryCount = 0; entryCount < 5; entryCount += 1) {
    await expect(submitHandover({ ...parcel, codes }, 'pickup')).rejects.toThrow();
  }
  return parcel;
}

export async function createRefusedPayout() {
  const parcel = await createCompletedParcel();
  const { client } = parcel.driver;
  await setPayoutAccount(parcel.driver, TEST_IBANS.refused);
  // The balance is withheld until a job has captured the payment.
  await expect(() => api.createPayout({ client })).toPass();
  await expect
    .poll(async () => (await api.getWallet({ client })).data.withholdingReason)
    .toBe('payout_refused');
  return parcel;
}
