import * as api from '@api/sdk.gen';
import {
  createCompletedParcel,
  devApi,
  type ParcelOptions,
  setServerClock,
  type TestUser,
} from './api';

/** What the fake gateway does with each. */
export const TEST_IBANS = {
  approved: 'FR7630006000011234567890189',
  refused: 'FR1420041010050500013M02606',
  unverified: 'IT60X0542811101000000123456',
  inReview: 'ES9121000418450200051332',
  rejected: 'NL91ABNA0417164300',
  returning: 'LU280019400644750000',
  unsupported: 'AE070331234567890123456',
  timedOut: 'DE89370400440532013000',
};

export async function setPayoutAccount({ client }: TestUser, iban = TEST_IBANS.approved) {
  const bankAccount = { type: 'bank_account', iban, holderName: 'Karim Benali' };
  const { token, last4 } = (await devApi.post('/gateway/tokens', bankAccount)).data;
  await api.setPayoutAccount({ client, body: { accountToken: token, last4 } });
}

/** Sets the server's clock `hourCount` hours ahead of the real time and processes what is due. */
export async function setClockOffset(hourCount: number) {
  await setServerClock(new Date(Date.now() + hourCount * 3_600_000));
}

export async function createReviewedParcel(
  review: { stars: number; text?: string },
  options?: ParcelOptions,
) {
  const parcel = await createCompletedParcel(options);
  await api.createReview({ client: parcel.sender.client, path: parcel.path, body: review });
  return parcel;
}
