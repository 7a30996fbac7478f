import { describe, expect, it, vi } from 'vitest';

import { ApiError } from '../../src/common/errors/api-error.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import { getWalletBalance, processGatewayEvents } from '../support/payments.js';
import { advanceClock, runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { createPayableParcel, listGatewayPayouts } from '../support/wallets.js';

useTestServer();

const NEW_METHODS = ['registerAccount', 'checkVerification', 'removeCard', 'listEvents'] as const;

/** Fails as `HttpPaymentGateway` does for a route that answers 404. */
function removeNewRoutes() {
  for (const method of NEW_METHODS) {
    const error = new ApiError('gateway_unavailable', `The gateway has no ${method}.`);
    vi.spyOn(server.paymentGateway, method).mockRejectedValue(error);
  }
}

describe('a gateway with only the four operations', () => {
  it('pays an account that is already saved', async () => {
    const { accountToken } = await createPayableParcel();
    removeNewRoutes();
    await processGatewayEvents();
    await advanceClock({ hours: 24 });
    expect(listGatewayPayouts(accountToken)).toEqual([6000]);
  });

  it('is reported as unavailable when an account is saved', async () => {
    const user = await createUser();
    removeNewRoutes();
    const form = { accountToken: createGatewayToken(), last4: '0189' };
    expect((await user.put('/wallet/payout-account', form)).body.code).toBe('gateway_unavailable');
  });

  it('does not delay an event that is already stored', async () => {
    const { driver } = await createPayableParcel('return');
    server.paymentGateway.injectFault('payout', 'timeout_after_effect');
    await driver.post('/wallet/payouts').expect(200);
    await runJobs();
    await processGatewayEvents();
    removeNewRoutes();

    await advanceClock({ minutes: 1 });
    await processGatewayEvents();

    expect(await getWalletBalance(driver)).toBe(6000);
  });
});
