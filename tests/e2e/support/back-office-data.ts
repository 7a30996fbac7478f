import { expect } from '@playwright/test';

import * as api from '@api/sdk.gen';
import {
  createBookedParcel,
  createCompletedParcel,
  devApi,
  submitHandover,
} from '../../support/api';

/** The fake gateway refuses every payout to this account. */
const REFUSED_IBAN = 'FR1420041010050500013M02606';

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
  const account = { type: 'bank_account', iban: REFUSED_IBAN, holderName: 'Karim Benali' };
  const { token, last4 } = (await devApi.post('/gateway/tokens', account)).data;
  await api.setPayoutAccount({ client, body: { accountToken: token, last4 } });
  // The balance is withheld until a job has captured the payment.
  await expect(() => api.createPayout({ client })).toPass();
  await expect
    .poll(async () => (await api.getWallet({ client })).data.withholdingReason)
    .toBe('payout_refused');
  return parcel;
}
