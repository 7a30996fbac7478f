import { randomUUID } from 'node:crypto';

import { describe, expect, it, vi } from 'vitest';

import {
  authorizeCard,
  buildAuthorization,
  buildOperation,
  buildPayout,
  chargeCard,
  gateway,
  readWholeFeed,
  registerAccount,
  requestToken,
  RETURN_URL,
} from './gateway-under-test.js';

const FEED_POLLING = { timeout: 90_000, interval: 2000 };

async function requestRefund(authorizationRef: string, amountCents = 8600) {
  const request = buildOperation({ authorizationRef, amountCents, platformShareCents: 2600 });
  return (await gateway.refund(request)).status;
}

function waitForChargeback(authorizationRef: string) {
  const findChargeback = async () =>
    (await readWholeFeed()).find(
      (event) => event.type === 'chargeback' && event.authorizationRef === authorizationRef,
    );
  return vi.waitUntil(findChargeback, FEED_POLLING);
}

it('refuses a request without the secret', async () => {
  const response = await fetch(new URL('authorize', gateway.tokenUrl), { method: 'POST' });
  expect(response.status).toBe(401);
});

describe('/tokens', () => {
  it('gives the same card a new token each time', async () => {
    const [first, second] = await Promise.all([buildAuthorization(), buildAuthorization()]);
    expect(first.cardToken).not.toBe(second.cardToken);
  });

  it('answers invalid details with 400', async () => {
    expect((await requestToken({ type: 'card', number: '42' })).status).toBe(400);
  });
});

describe('/authorize', () => {
  it.each([
    ['approvedCard', 'approved'],
    ['declinedCard', 'declined'],
    ['challengedCard', 'action_required'],
  ] as const)('answers the %s with %s', async (cardName, expectedStatus) => {
    expect((await gateway.authorize(await buildAuthorization(cardName))).status).toBe(
      expectedStatus,
    );
  });

  it('answers a repeated key with the first outcome', async () => {
    const request = await buildAuthorization();
    const firstOutcome = await gateway.authorize(request);
    expect(await gateway.authorize(request)).toEqual({ ...firstOutcome, status: 'approved' });
  });

  it('makes one authorization of two overlapping requests with one key', async () => {
    const request = await buildAuthorization();
    const outcomes = await Promise.all([gateway.authorize(request), gateway.authorize(request)]);
    const refs = outcomes.flatMap((outcome) =>
      outcome.status === 'approved' ? outcome.providerRef : [],
    );
    expect(new Set(refs).size).toBe(1);
  });
});

describe('/capture and /refund', () => {
  it('refuses a second capture under a new key', async () => {
    const request = buildOperation({ authorizationRef: await chargeCard() });
    expect((await gateway.capture(request)).status).toBe('refused');
  });

  it('voids an authorization that is refunded before its capture', async () => {
    const authorizationRef = await authorizeCard();
    await requestRefund(authorizationRef);
    expect((await gateway.capture(buildOperation({ authorizationRef }))).status).toBe('refused');
  });

  it.each([
    [6880, 'approved'],
    [8600, 'approved'],
    [8601, 'refused'],
  ])('answers a refund of %i of 8600 cents with %s', async (amountCents, expectedStatus) => {
    expect(await requestRefund(await chargeCard(), amountCents)).toBe(expectedStatus);
  });

  it('refuses to refund what a chargeback has returned', async () => {
    const authorizationRef = await chargeCard('chargedBackCard');
    await waitForChargeback(authorizationRef);
    expect(await requestRefund(authorizationRef)).toBe('refused');
  });

  it('refuses to refund an unknown reference', async () => {
    expect(await requestRefund('unknown')).toBe('refused');
  });
});

describe('a saved card', () => {
  async function saveCard() {
    const firstRequest = await buildAuthorization();
    const outcome = await gateway.authorize({ ...firstRequest, saveCard: true });
    expect.assert(outcome.status === 'approved' && outcome.savedCard);
    const { cardToken } = outcome.savedCard;
    return {
      card: outcome.savedCard,
      request: { ...firstRequest, idempotencyKey: randomUUID(), cardToken },
    };
  }

  it('has the expiry that was typed', async () => {
    expect((await saveCard()).card).toMatchObject({ expiryMonth: 8, expiryYear: 2040 });
  });

  it('pays again for its payer', async () => {
    expect((await gateway.authorize((await saveCard()).request)).status).toBe('approved');
  });

  it('is refused for another payer', async () => {
    const request = { ...(await saveCard()).request, payerRef: randomUUID() };
    expect((await gateway.authorize(request)).status).toBe('refused');
  });

  it('is refused after its removal, which can be repeated', async () => {
    const { request } = await saveCard();
    const { payerRef, cardToken } = request;
    await gateway.removeCard({ payerRef, cardToken });
    await gateway.removeCard({ payerRef, cardToken });
    expect((await gateway.authorize(request)).status).toBe('refused');
  });
});

describe('a beneficiary', () => {
  it('gets the same fingerprint for two tokens of one IBAN', async () => {
    const { beneficiaryRef, fingerprint } = await registerAccount('verifiedIban');
    expect((await registerAccount('verifiedIban', beneficiaryRef)).fingerprint).toBe(fingerprint);
  });

  it('gets another fingerprint for another IBAN', async () => {
    const { beneficiaryRef, fingerprint } = await registerAccount('verifiedIban');
    expect((await registerAccount('returningIban', beneficiaryRef)).fingerprint).not.toBe(
      fingerprint,
    );
  });

  it("gets the provider's page while verification is required", async () => {
    const { beneficiaryRef } = await registerAccount('unverifiedIban');
    expect(
      await gateway.checkVerification({ beneficiaryRef, returnUrl: RETURN_URL }),
    ).toMatchObject({
      verification: { status: 'verification_required' },
      actionUrl: expect.any(String),
    });
  });

  it('is refused a payout until verified', async () => {
    expect((await gateway.payout(await buildPayout('unverifiedIban'))).status).toBe('refused');
  });

  it('is paid once for a repeated key', async () => {
    const request = await buildPayout('verifiedIban');
    const firstOutcome = await gateway.payout(request);
    expect(await gateway.payout(request)).toEqual({ ...firstOutcome, status: 'approved' });
  });
});

describe('/list-events', () => {
  it('reports a returned payout by its providerRef', async () => {
    const outcome = await gateway.payout(await buildPayout('returningIban'));
    expect.assert(outcome.status === 'approved');
    await expect
      .poll(readWholeFeed, FEED_POLLING)
      .toContainEqual(
        expect.objectContaining({ type: 'payout_returned', payoutRef: outcome.providerRef }),
      );
  });

  it('reports a chargeback by its authorizationRef', async () => {
    const authorizationRef = await chargeCard('chargedBackCard');
    expect(await waitForChargeback(authorizationRef)).toMatchObject({ amountCents: 8600 });
  });
});
