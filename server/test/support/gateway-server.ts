import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import type { Clock } from '../../src/common/clock.js';
import { FakePaymentGateway } from './fake-payment-gateway.js';
import { issueToken, tokenRequestSchema } from './fake-token-endpoint.js';

const GATEWAY_METHODS = ['authorize', 'capture', 'refund', 'payout'] as const;
const METHOD_BY_OTHER_ROUTE = {
  '/remove-card': 'removeCard',
  '/register-account': 'registerAccount',
  '/check-verification': 'checkVerification',
  '/list-events': 'listEvents',
} as const;

/** Serves a fake gateway over the HTTP contract in docs/payment-gateway.md. */
export async function startGatewayServer(clock: Clock = { now: () => new Date() }) {
  const gateway = new FakePaymentGateway(clock);
  const secret = randomUUID();
  const app = express().use(express.json());

  app.post('/tokens', (request, response) => {
    const { data } = tokenRequestSchema.safeParse(request.body);
    return data ? response.json(issueToken(data)) : response.sendStatus(400);
  });

  app.use((request, response, next) =>
    request.get('Authorization') === `Bearer ${secret}` ? next() : response.sendStatus(401),
  );

  for (const method of GATEWAY_METHODS) {
    app.post(`/${method}`, async (request, response) => {
      const idempotencyKey = request.get('Idempotency-Key');
      const outcome = await gateway[method]({ ...request.body, idempotencyKey });
      // An injected timeout drops the connection, so that no test waits for a real one.
      return outcome.status === 'unknown' ? request.socket.destroy() : response.json(outcome);
    });
  }

  for (const [route, method] of Object.entries(METHOD_BY_OTHER_ROUTE)) {
    app.post(route, async (request, response) =>
      response.json((await gateway[method](request.body as never)) ?? {}),
    );
  }

  return { ...(await startLoopbackServer(app)), gateway, secret };
}

export async function startLoopbackServer(listener: RequestListener) {
  const httpServer = createServer(listener).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    close: async () => {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
