import { randomUUID } from 'node:crypto';

import { Logger } from '@nestjs/common';
import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { HttpPaymentGateway } from '../../src/integrations/payment/http-payment-gateway.js';
import type { PaymentGateway } from '../../src/integrations/payment/payment-gateway.js';
import { createGatewayToken, type TokenBehavior } from '../support/fake-payment-gateway.js';
import { startGatewayServer, startLoopbackServer } from '../support/gateway-server.js';

Logger.overrideLogger(false);

const { gateway: fakeGateway, url, secret, close } = await startGatewayServer();
const httpGateway = new HttpPaymentGateway(url, secret);
afterAll(close);

function buildRequest<Fields extends object>(fields: Fields) {
  return { idempotencyKey: randomUUID(), amountCents: 8600, ...fields };
}

function buildCardRequest(behavior?: TokenBehavior) {
  return buildRequest({ cardToken: createGatewayToken(behavior) });
}

describe.each<[string, PaymentGateway]>([
  ['FakePaymentGateway', fakeGateway],
  ['HttpPaymentGateway', httpGateway],
])('the contract, with %s', (_name, gateway) => {
  async function authorizeCard() {
    const outcome = await gateway.authorize(buildCardRequest());
    expect.assert(outcome.status === 'approved');
    return outcome.providerRef;
  }

  async function chargeCard() {
    const authorizationRef = await authorizeCard();
    await gateway.capture(buildRequest({ authorizationRef }));
    return authorizationRef;
  }

  it('authorizes the requested amount', async () => {
    expect(fakeGateway.authorizations.get(await authorizeCard())?.amountCents).toBe(8600);
  });

  it.each([
    ['decline', 'declined'],
    ['refuse', 'refused'],
    ['challenge', 'action_required'],
  ] as const)('answers a "%s" card with %s', async (behavior, expectedStatus) => {
    expect((await gateway.authorize(buildCardRequest(behavior))).status).toBe(expectedStatus);
  });

  it('answers a repeated key with the first outcome', async () => {
    const request = buildCardRequest();
    expect(await gateway.authorize(request)).toEqual(await gateway.authorize(request));
  });

  it('approves the same key once the cardholder has passed 3-D Secure', async () => {
    const request = buildCardRequest('challenge');
    await gateway.authorize(request);
    fakeGateway.answerChallenge(request.idempotencyKey, true);
    expect((await gateway.authorize(request)).status).toBe('approved');
  });

  it.each(['timeout_before_effect', 'timeout_after_effect'] as const)(
    'reports a %s as unknown, then approves the repeat',
    async (fault) => {
      const request = buildRequest({ authorizationRef: await authorizeCard() });
      fakeGateway.injectFault('capture', fault);
      expect((await gateway.capture(request)).status).toBe('unknown');
      expect((await gateway.capture(request)).status).toBe('approved');
    },
  );

  it('refuses a second capture under a new key', async () => {
    const authorizationRef = await chargeCard();
    expect((await gateway.capture(buildRequest({ authorizationRef }))).status).toBe('refused');
  });

  it('voids an authorization that is refunded before its capture', async () => {
    const authorizationRef = await authorizeCard();
    await gateway.refund(buildRequest({ authorizationRef }));
    expect(fakeGateway.authorizations.get(authorizationRef)?.status).toBe('voided');
  });

  it('refunds part of a capture', async () => {
    const authorizationRef = await chargeCard();
    await gateway.refund(buildRequest({ authorizationRef, amountCents: 6880 }));
    expect(fakeGateway.authorizations.get(authorizationRef)?.refundedCents).toBe(6880);
  });

  it('refuses to refund more than was captured', async () => {
    const request = buildRequest({ authorizationRef: await chargeCard(), amountCents: 8601 });
    expect((await gateway.refund(request)).status).toBe('refused');
  });

  it('refuses to refund an unknown reference', async () => {
    const request = buildRequest({ authorizationRef: 'unknown' });
    expect((await gateway.refund(request)).status).toBe('refused');
  });

  it('pays out once for a repeated key', async () => {
    const request = buildRequest({ accountToken: createGatewayToken() });
    await gateway.payout(request);
    await gateway.payout(request);
    const payouts = fakeGateway.payouts.filter(
      ({ accountToken }) => accountToken === request.accountToken,
    );
    expect(payouts).toEqual([request]);
  });

  it('refuses a payout to a closed account', async () => {
    const request = buildRequest({ accountToken: createGatewayToken('refuse') });
    expect((await gateway.payout(request)).status).toBe('refused');
  });
});

describe('HttpPaymentGateway', () => {
  it('authorizes a token from its tokenUrl', async () => {
    const card = {
      number: '4242424242424242',
      expiryMonth: 8,
      expiryYear: 2040,
      securityCode: '123',
    };
    const { body } = await supertest(httpGateway.tokenUrl)
      .post('')
      .send({ type: 'card', ...card });
    const outcome = await httpGateway.authorize(buildRequest({ cardToken: body.token }));
    expect(outcome.status).toBe('approved');
  });

  it('reports unknown when its secret is rejected', async () => {
    const gateway = new HttpPaymentGateway(url, 'wrong-secret');
    expect(await gateway.authorize(buildCardRequest())).toEqual({ status: 'unknown' });
  });

  it.each([
    ['a server error', 500, '{"status":"declined","reason":"internal"}'],
    ['a body that is not JSON', 200, '<html>'],
    ['an approval without providerRef', 200, '{"status":"approved"}'],
  ])('reports unknown for %s', async (_description, statusCode, body) => {
    const faultyServer = await startLoopbackServer((_, response) =>
      response.writeHead(statusCode).end(body),
    );
    onTestFinished(faultyServer.close);
    const gateway = new HttpPaymentGateway(faultyServer.url, secret);
    expect(await gateway.authorize(buildCardRequest())).toEqual({ status: 'unknown' });
  });

  it('reports unknown when the gateway never answers', async () => {
    const silentServer = await startLoopbackServer(() => undefined);
    onTestFinished(silentServer.close);
    const gateway = new HttpPaymentGateway(silentServer.url, secret, 20);
    expect(await gateway.authorize(buildCardRequest())).toEqual({ status: 'unknown' });
  });
});
