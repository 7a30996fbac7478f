import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import {
  createMissingDatabase,
  dropDatabase,
  getLocalDatabaseUrl,
} from '../../dev/local-database.js';
import { getShipment } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { createClient, createEmail, createImage, type TestUser } from '../support/users.js';
import { getWallet } from '../support/wallets.js';
import { bookWithCard, deliverAndPayOut, enqueueFeedRead, saveIban } from './payment-steps.js';
import {
  type OutsideServices,
  POLLING,
  runProgram,
  type ServerProcess,
  startOutsideServices,
  startServerProcess,
} from './server-process.js';

const ENTRY_PATH = 'dist/main.js';
const DATABASE_URL = getLocalDatabaseUrl(`hayon_test_${randomBytes(6).toString('hex')}`);

let services: OutsideServices;
let variables: NodeJS.ProcessEnv & { PHOTO_DIRECTORY: string };

/** Leaves out the test runner's variables, with which Vite would make a development build. */
function runScript(scriptName: string, directory = '.') {
  const env = { PATH: process.env.PATH, DATABASE_URL };
  return runProgram('npm', ['run', '--no-update-notifier', scriptName], { cwd: directory, env });
}

beforeAll(async () => {
  services = await startOutsideServices();
  const PHOTO_DIRECTORY = await mkdtemp(path.join(tmpdir(), 'hayon-photos-'));
  variables = { ...services.variables, DATABASE_URL, PHOTO_DIRECTORY };
  await createMissingDatabase(DATABASE_URL);
  await Promise.all([runScript('build'), runScript('build:admin', '..')]);
});

afterAll(async () => {
  await services.close();
  await dropDatabase(DATABASE_URL);
  await rm(variables.PHOTO_DIRECTORY, { recursive: true });
});

describe('start-up', () => {
  it('stops and names each missing variable', async () => {
    await expect(runProgram(process.execPath, [ENTRY_PATH], { env: {} })).rejects.toMatchObject({
      code: 1,
      stderr: `Invalid environment variables:
  DATABASE_URL: missing
  PUBLIC_URL: missing
  HMAC_SECRET: missing
  SMTP_URL: missing
  MAIL_FROM: missing
  PHOTO_DIRECTORY: missing
  PAYMENT_GATEWAY_URL: missing
  PAYMENT_GATEWAY_SECRET: missing
  OPERATOR_NAME: missing
  OPERATOR_LEGAL_FORM: missing
  OPERATOR_ADDRESS: missing
  OPERATOR_REGISTRATION: missing
  OPERATOR_VAT_NUMBER: missing
  OPERATOR_EMAIL: missing
  OPERATOR_PHONE: missing
  OPERATOR_DIRECTOR: missing
  OPERATOR_HOST: missing
  OPERATOR_MEDIATOR: missing
  OPERATOR_INSURER: missing
  OPERATOR_PAYMENT_PROVIDER: missing
`,
    });
  });

  it('stops on a database that is not migrated', async ({ onTestFinished }) => {
    const env = {
      ...variables,
      DATABASE_URL: getLocalDatabaseUrl(`hayon_test_empty_${process.pid}`),
    };
    await createMissingDatabase(env.DATABASE_URL);
    onTestFinished(() => dropDatabase(env.DATABASE_URL));
    await expect(runProgram(process.execPath, [ENTRY_PATH], { env })).rejects.toThrow(
      'Run npm run db:migrate.',
    );
  });
});

describe('the deployed server', () => {
  let serverProcess: ServerProcess;
  let anonymous: ReturnType<typeof createClient>;

  beforeAll(async () => {
    await runScript('db:migrate');
    serverProcess = await startServerProcess(ENTRY_PATH, variables);
    anonymous = createClient(undefined, serverProcess.url);
    return () => serverProcess.sendSignal('SIGKILL');
  });

  /** The user's id doubles as their device token. */
  async function signUp(): Promise<TestUser> {
    const email = createEmail();
    await anonymous.post('/auth/code', { email }).expect(204);
    const code = services.inbox.listMails(email)[0]!.subject.slice(0, 6);
    const { token, user } = (await anonymous.post('/auth/verify', { email, code })).body;
    const client = createClient(token, serverProcess.url);
    const profile = { displayName: 'Alex P.', accountType: 'individual', phone: '0639980000' };
    await client.put('/me/profile', profile).expect(200);
    await client.put('/me/device-token', { token: user.id, platform: 'ios' }).expect(204);
    return { id: user.id, email, token, ...client };
  }

  async function bookParcel() {
    const [sender, driver] = await Promise.all([signUp(), signUp()]);
    return bookWithCard({ sender, driver });
  }

  it('books a parcel', async () => {
    const { driver, parcelId } = await bookParcel();
    expect((await driver.get(`/parcels/${parcelId}/route-sheet`)).body.status).toBe('booked');
  });

  it('captures the payment at the gateway', async () => {
    await bookParcel();
    const authorization = [...services.gateway.authorizations.values()].at(-1);
    await expect
      .poll(() => authorization, POLLING)
      .toMatchObject({ amountCents: 8600, status: 'captured' });
  });

  it('takes a driver through verification', async () => {
    const driver = await signUp();
    await saveIban(driver, 'IT60X0542811101000000123456');
    await driver.post('/wallet/verification').expect(200, /verification_required/);

    services.gateway.beneficiaries.setStatus(driver.id, 'verified');
    await enqueueFeedRead(DATABASE_URL);

    await expect
      .poll(async () => (await driver.get('/me')).body.isIdentityVerified, POLLING)
      .toBe(true);
  });

  it('books with a saved card', async () => {
    const firstBooking = await bookParcel();
    const [card] = (await firstBooking.sender.get('/me/cards')).body.items;
    expect((await getShipment(await bookWithCard(firstBooking, card.id))).status).toBe('booked');
  });

  it("issues a booking's invoice as a PDF", async () => {
    const { sender } = await bookParcel();
    const [invoice] = (await sender.get('/invoices')).body.items;
    expect((await sender.get(`/invoices/${invoice.id}`)).type).toBe('application/pdf');
  });

  it('refunds a cancellation, with a credit note', async () => {
    const { sender, parcelId } = await bookParcel();
    const authorization = [...services.gateway.authorizations.values()].at(-1);

    await cancelParcel(sender, parcelId);

    await expect.poll(() => authorization?.refundedCents, POLLING).toBe(8600);
    expect((await sender.get('/invoices')).body.items).toContainEqual(
      expect.objectContaining({ kind: 'credit_note' }),
    );
  });

  it('puts a payout that the bank returns back in the wallet', async () => {
    const booking = await bookParcel();
    await saveIban(booking.driver, 'FR7630006000011234567890189');
    await deliverAndPayOut(booking);

    services.gateway.returnPayout(booking.driver.id);
    await enqueueFeedRead(DATABASE_URL);

    await expect
      .poll(() => getWallet(booking.driver), POLLING)
      .toMatchObject({ balanceCents: 6000, isPayoutReturned: true });
  });

  it('pushes to the driver through the relay', async () => {
    const { driver } = await bookParcel();
    const listTokens = () => services.relay.notifications.flatMap(({ tokens }) => tokens);
    await expect.poll(listTokens, POLLING).toContain(driver.id);
  });

  it('e-mails the booking', async () => {
    const { sender } = await bookParcel();
    const getLatestText = () => services.inbox.listMails(sender.email)[0]?.text;
    await expect.poll(getLatestText, POLLING).toContain('Two-seat sofa');
  });

  it('stores a photo that is resized in a child process', async () => {
    const user = await signUp();
    const image = await createImage(4000, 3000).jpeg({ progressive: true }).toBuffer();
    const response = await user.post('/photos?purpose=parcel').type('image/jpeg').send(image);
    expect(response.status).toBe(200);
  });

  it('is ready', async () => {
    expect((await anonymous.get('/health/ready')).status).toBe(200);
  });

  it.each([
    ['get', '/dev/mail'],
    ['get', '/dev/pushes'],
    ['post', '/dev/clock'],
    ['post', '/dev/gateway/tokens'],
  ] as const)('has no route %s %s', async (method, routePath) => {
    expect((await anonymous[method](routePath)).status).toBe(404);
  });

  it('serves the back office and its script at /admin', async () => {
    const { text } = await anonymous.get('/admin/tickets').expect(200);
    const [scriptPath] = /\/admin\/assets\/[^"]+\.js/.exec(text)!;
    expect((await anonymous.get(scriptPath)).type).toContain('javascript');
  });

  it('allows no other origin by default', async () => {
    const { headers } = await anonymous.get('/health').set('Origin', 'http://localhost:8081');
    expect(headers['access-control-allow-origin']).toBeUndefined();
  });

  it('logs each request as JSON, with the id that its response carries', async () => {
    const requestId = (await anonymous.get('/health')).headers['x-request-id'];
    await expect
      .poll(serverProcess.listLogEntries, POLLING)
      .toContainEqual(expect.objectContaining({ requestId, route: '/health', status: 200 }));
  });
});
