import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { createGatewayToken, type GatewayMethod } from '../support/fake-payment-gateway.js';
import { acquireLock } from '../support/locks.js';
import {
  buildParcelForm,
  createPublishedParcel,
  createReservedParcel,
  getShipment,
} from '../support/parcels.js';
import { getLatestOperation } from '../support/payments.js';
import { createAlert, listItemIds } from '../support/routes.js';
import { connectUser } from '../support/sockets.js';
import { server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';
import { createPayableParcel, listPayouts } from '../support/wallets.js';
import {
  createProcessClient,
  restartProcess,
  serverProcess,
  services,
  simulateOneMinute,
  terminateDatabaseConnections,
  useServerProcess,
  waitForBlockedQuery,
  waitForJobs,
} from './process-under-test.js';
import { POLLING } from './server-process.js';

useTestServer();
useServerProcess();

beforeEach(() => {
  server.clock.setTime(new Date());
  services.gateway.authorizations.clear();
});

interface Shipment {
  sender: TestUser;
  parcelId: string;
}

function checkOut({ sender, parcelId }: Shipment) {
  return createProcessClient(sender).post(`/parcels/${parcelId}/checkout`, {
    cardToken: createGatewayToken(),
  });
}

/** Runs `fault` once the gateway has applied its next `method`, and before it answers. */
function injectFaultAfter(method: GatewayMethod, fault: () => Promise<unknown>) {
  const applyOperation = services.gateway[method].bind(services.gateway);
  return new Promise((resolve) => {
    vi.spyOn(services.gateway, method).mockImplementationOnce(async (request: unknown) => {
      const outcome = await applyOperation(request as never);
      resolve(await fault());
      return outcome;
    });
  });
}

const killProcess = () => serverProcess.sendSignal('SIGKILL');

const listLogMessages = () => serverProcess.listLogEntries().map(({ msg }) => msg);

async function expectOneCharge(shipment: Shipment) {
  await expect
    .poll(() => [...services.gateway.authorizations.values()], POLLING)
    .toMatchObject([{ amountCents: 8600, status: 'captured', refundedCents: 0 }]);
  expect((await getShipment(shipment)).status).toBe('booked');
}

/** Returns a function that counts the pushes that the relay has received for the device. */
async function registerDevice(user: TestUser) {
  const token = randomUUID();
  await user.put('/me/device-token', { token, platform: 'ios' }).expect(204);
  return () => services.relay.notifications.filter(({ tokens }) => tokens.includes(token)).length;
}

describe('a killed process', () => {
  afterEach(waitForJobs);

  it('books and charges once after a kill during checkout', async () => {
    const parcel = await createReservedParcel();
    void injectFaultAfter('authorize', killProcess);
    await expect(checkOut(parcel)).rejects.toThrow();

    await restartProcess();
    await simulateOneMinute();

    await expectOneCharge(parcel);
  });

  it('pays once after a kill during a payout', async () => {
    const { driver, parcelId, accountToken } = await createPayableParcel();
    await vi.waitUntil(
      async () => (await getLatestOperation(parcelId, 'capture')).finalizedAt,
      POLLING,
    );
    const kill = injectFaultAfter('payout', killProcess);
    await driver.post('/wallet/payouts').expect(200);
    await kill;

    await restartProcess();
    await simulateOneMinute();

    await expect.poll(() => listPayouts(driver), POLLING).toMatchObject([{ status: 'paid' }]);
    expect(services.gateway.payouts).toMatchObject([{ accountToken, amountCents: 6000 }]);
  });

  it.each([
    { step: 'alert matching', tableName: 'alert_push_counts' },
    { step: 'the push job', tableName: 'device_tokens' },
  ])('pushes once after a kill during $step', async ({ tableName }) => {
    const countPushes = await registerDevice((await createAlert()).driver);
    const releaseLock = await acquireLock(`lock table ${tableName}`);
    await createPublishedParcel();
    await waitForBlockedQuery();
    await killProcess();
    await releaseLock();

    await restartProcess();
    await simulateOneMinute();

    expect(countPushes()).toBe(1);
  });
});

describe('terminated database connections', () => {
  it('charges once when the sender pays again after a disconnection during checkout', async () => {
    const parcel = await createReservedParcel();
    await waitForJobs();
    void injectFaultAfter('authorize', terminateDatabaseConnections);
    await checkOut(parcel);

    await vi.waitFor(() => checkOut(parcel).expect(200), POLLING);
    await simulateOneMinute();

    await expectOneCharge(parcel);
  });

  it("keeps running after a disconnection while it records a job's result", async () => {
    const parcel = await createReservedParcel();
    const lock = injectFaultAfter('capture', () =>
      acquireLock('select from graphile_worker._private_jobs for update skip locked'),
    );
    await checkOut(parcel);
    await lock;
    await waitForBlockedQuery();

    await terminateDatabaseConnections();

    await expect
      .poll(listLogMessages, POLLING)
      .toContainEqual(expect.stringMatching(/^Cannot record the result/));
    await createProcessClient().get('/health').expect(200);
  });

  describe('under load', () => {
    const SENDER_COUNT = 8;
    const REQUESTS_PER_SENDER = 24;
    const REQUESTS_PER_DISCONNECTION = 8;
    let results: Awaited<ReturnType<typeof publishDuringDisconnections>>[];

    async function publishDuringDisconnections() {
      const sender = await createUser();
      const responses = [];
      for (let requestCount = 1; requestCount <= REQUESTS_PER_SENDER; requestCount += 1) {
        responses.push(
          await createProcessClient(sender).post('/parcels', buildParcelForm({}, new Date())),
        );
        if (requestCount % REQUESTS_PER_DISCONNECTION === 0) {
          await terminateDatabaseConnections();
        }
      }
      return { sender, responses };
    }

    beforeAll(async () => {
      server.clock.setTime(new Date());
      results = await Promise.all(
        Array.from({ length: SENDER_COUNT }, publishDuringDisconnections),
      );
    });

    it('answers each request with success or service_unavailable', () => {
      const statuses = results.flatMap(({ responses }) => responses.map(({ status }) => status));
      expect(new Set(statuses)).toEqual(new Set([200, 503]));
    });

    it('loses no parcel that it acknowledged', async () => {
      for (const { sender, responses } of results) {
        const acknowledgedIds = responses.filter(({ ok }) => ok).map(({ body }) => body.id);
        const { body } = await sender.get('/shipments');
        expect(listItemIds(body)).toEqual(expect.arrayContaining(acknowledgedIds));
      }
    });

    it('runs jobs afterwards, with no restart', async () => {
      const countPushes = await registerDevice((await createAlert()).driver);
      await createPublishedParcel();
      await expect.poll(countPushes, POLLING).toBeGreaterThan(0);
    });
  });
});

it('finishes a checkout in progress before it exits on SIGTERM', async ({ onTestFinished }) => {
  onTestFinished(() => restartProcess());
  const parcel = await createReservedParcel();
  const { closeCode } = await connectUser(parcel.sender, serverProcess.url);
  let exitCode: Promise<number | null> | undefined;
  void injectFaultAfter('authorize', () => {
    exitCode = serverProcess.sendSignal('SIGTERM');
    // The socket closes once the shutdown is under way.
    return closeCode;
  });

  expect((await checkOut(parcel)).body).toEqual({ status: 'authorized' });
  expect(await exitCode).toBe(0);
});

describe('with the SMTP server, the gateway and the relay down', () => {
  beforeAll(async () => {
    const failingServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(failingServer, 'listening');
    const address = `127.0.0.1:${(failingServer.address() as AddressInfo).port}`;
    await restartProcess({
      SMTP_URL: `smtp://${address}`,
      PAYMENT_GATEWAY_URL: `http://${address}`,
      PUSH_RELAY_URL: `http://${address}`,
    });
    return async () => {
      await restartProcess();
      failingServer.close();
    };
  });

  it('answers a sign-in with mail_unavailable', async () => {
    const { body } = await createProcessClient().post('/auth/code', { email: 'alex@example.com' });
    expect(body.code).toBe('mail_unavailable');
  });

  it('answers a checkout with outcome_unknown', async () => {
    const { body } = await checkOut(await createReservedParcel());
    expect(body).toEqual({ status: 'failed', reason: 'outcome_unknown' });
  });

  it('accepts an offer and logs its failed push', async () => {
    const { sender, parcelId, form } = await createPublishedParcel();
    await registerDevice(sender);
    await createProcessClient(await createUser())
      .post(`/parcels/${parcelId}/offers`, { priceCents: 6000, pickupDate: form.windowStart })
      .expect(200);
    await expect
      .poll(listLogMessages, POLLING)
      .toContainEqual(expect.stringMatching(/^Push \S+ failed/));
  });

  it('stays ready', async () => {
    expect((await createProcessClient().get('/health/ready')).status).toBe(200);
  });
});
