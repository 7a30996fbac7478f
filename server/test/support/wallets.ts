import type { WalletEntry } from '../../src/modules/wallet/wallet.schemas.js';
import { createGatewayToken, type TokenBehavior } from './fake-payment-gateway.js';
import { createCompletedParcel } from './parcels.js';
import { server } from './test-server.js';
import type { TestUser } from './users.js';

/** Returns the account's token. */
export async function setPayoutAccount(user: TestUser, behavior?: TokenBehavior) {
  const accountToken = createGatewayToken(behavior);
  await user.put('/wallet/payout-account', { accountToken, last4: '0189' }).expect(204);
  return accountToken;
}

export async function getWallet(user: TestUser) {
  return (await user.get('/wallet').expect(200)).body;
}

/** Newest first. */
export async function listPayouts(user: TestUser) {
  const entries: WalletEntry[] = (await user.get('/wallet/entries').expect(200)).body.items;
  return entries
    .filter((entry) => entry.payoutStatus !== null)
    .map(({ amountCents, payoutStatus }) => ({ amountCents, status: payoutStatus }));
}

/** A completed parcel whose driver has a payout account and 60 € in the wallet. */
export async function createPayableParcel(accountBehavior?: TokenBehavior) {
  const parcel = await createCompletedParcel();
  return { ...parcel, accountToken: await setPayoutAccount(parcel.driver, accountBehavior) };
}

/** The amounts that the gateway's own records show as paid to `accountToken`. */
export function listGatewayPayouts(accountToken: string) {
  return server.paymentGateway.payouts
    .filter((payout) => payout.accountToken === accountToken)
    .map((payout) => payout.amountCents);
}
