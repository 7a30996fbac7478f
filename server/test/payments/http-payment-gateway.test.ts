import { randomUUID } from 'node:crypto';
import type { RequestListener } from 'node:http';

import { Logger } from '@nestjs/common';
import { expect, it, onTestFinished } from 'vitest';

import { HttpPaymentGateway } from '../../src/integrations/payment/http-payment-gateway.js';
import { startLoopbackServer } from '../support/gateway-server.js';

Logger.overrideLogger(false);

const CAPTURE = { idempotencyKey: randomUUID(), amountCents: 8600, authorizationRef: 'reference' };

async function connectToFaultyServer(listener: RequestListener, timeoutMs?: number) {
  const { url, close } = await startLoopbackServer(listener);
  onTestFinished(close);
  return new HttpPaymentGateway(url, 'secret', timeoutMs);
}

it.each([
  ['a rejected secret', 401, ''],
  ['a server error', 500, '{"status":"refused","reason":"internal"}'],
  ['a body that is not JSON', 200, '<html>'],
  ['an approval without providerRef', 200, '{"status":"approved"}'],
])('reports unknown for %s', async (_description, statusCode, body) => {
  const gateway = await connectToFaultyServer((_, response) =>
    response.writeHead(statusCode).end(body),
  );
  expect(await gateway.capture(CAPTURE)).toEqual({ status: 'unknown' });
});

it('reports unknown when the connection is lost', async () => {
  const gateway = await connectToFaultyServer((request) => request.socket.destroy());
  expect(await gateway.capture(CAPTURE)).toEqual({ status: 'unknown' });
});

it('reports unknown when the gateway never answers', async () => {
  const gateway = await connectToFaultyServer(() => undefined, 20);
  expect(await gateway.capture(CAPTURE)).toEqual({ status: 'unknown' });
});

it('rejects a page with a malformed event, so that the cursor does not pass it', async () => {
  const page = { events: [{ id: '1', type: 'chargeback' }], nextCursor: '1' };
  const gateway = await connectToFaultyServer((_, response) => response.end(JSON.stringify(page)));
  await expect(gateway.listEvents({ cursor: null })).rejects.toMatchObject({
    body: { code: 'gateway_unavailable' },
  });
});
