import { randomUUID } from 'node:crypto';

import { afterAll, expect } from 'vitest';

import { HttpPaymentGateway } from '../../src/integrations/payment/http-payment-gateway.js';
import type { GatewayEvent } from '../../src/integrations/payment/payment-gateway.js';
import { startGatewayServer } from '../support/gateway-server.js';

// Not the PAYMENT_GATEWAY_ variables, so that no test run can reach a production gateway by accident.
const { SANDBOX_URL, SANDBOX_SECRET = '', SANDBOX_NUMBERS = '{}' } = process.env;

const NUMBERS = {
  approvedCard: '4242424242424242',
  declinedCard: '4000000000000002',
  challengedCard: '4000000000003220',
  chargedBackCard: '4000000000001976',
  verifiedIban: 'FR7630006000011234567890189',
  unverifiedIban: 'IT60X0542811101000000123456',
  returningIban: 'LU280019400644750000',
  ...(JSON.parse(SANDBOX_NUMBERS) as object),
};
type NumberName = keyof typeof NUMBERS;

const CONTACT = { email: 'contract-test@example.com', displayName: 'Alex Martin' };
export const RETURN_URL = 'hayon://payment-return';

async function connectToGateway() {
  if (SANDBOX_URL) {
    return new HttpPaymentGateway(SANDBOX_URL, SANDBOX_SECRET);
  }
  const { url, secret, close } = await startGatewayServer();
  afterAll(close);
  return new HttpPaymentGateway(url, secret);
}

/** The operator's sandbox, or else the fake behind a local HTTP server. */
export const gateway = await connectToGateway();

export function requestToken(body: object) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(gateway.tokenUrl, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function createToken(body: object) {
  return ((await (await requestToken(body)).json()) as { token: string }).token;
}

/** An operation on the whole of an 86 € payment, unless `fields` says otherwise. */
export function buildOperation<Fields extends object>(fields: Fields) {
  return { idempotencyKey: randomUUID(), amountCents: 8600, ...fields };
}

export async function buildAuthorization(cardName: NumberName = 'approvedCard') {
  const card = { number: NUMBERS[cardName], expiryMonth: 8, expiryYear: 2040, securityCode: '123' };
  return buildOperation({
    cardToken: await createToken({ type: 'card', ...card, returnUrl: RETURN_URL }),
    payerRef: randomUUID(),
    payer: CONTACT,
    beneficiaryRef: randomUUID(),
    platformShareCents: 2600,
    saveCard: false,
  });
}

export async function authorizeCard(cardName?: NumberName, changes: object = {}) {
  const outcome = await gateway.authorize({ ...(await buildAuthorization(cardName)), ...changes });
  expect.assert(outcome.status === 'approved');
  return outcome.providerRef;
}

export async function chargeCard(cardName?: NumberName, changes?: object) {
  const authorizationRef = await authorizeCard(cardName, changes);
  const outcome = await gateway.capture(buildOperation({ authorizationRef }));
  expect.assert(outcome.status === 'approved');
  return authorizationRef;
}

export async function registerAccount(ibanName: NumberName, beneficiaryRef: string = randomUUID()) {
  const iban = NUMBERS[ibanName];
  const accountToken = await createToken({
    type: 'bank_account',
    iban,
    holderName: CONTACT.displayName,
  });
  const outcome = await gateway.registerAccount({
    beneficiaryRef,
    beneficiary: CONTACT,
    accountToken,
  });
  expect.assert(outcome.status === 'approved');
  return { ...outcome, beneficiaryRef, accountToken };
}

/** Builds the payout of the 60 € that a captured payment has earned a new beneficiary. */
export async function buildPayout(ibanName: NumberName) {
  const { beneficiaryRef, accountToken } = await registerAccount(ibanName);
  await chargeCard('approvedCard', { beneficiaryRef });
  return buildOperation({ beneficiaryRef, accountToken, amountCents: 6000 });
}

export async function readWholeFeed(cursor: string | null = null): Promise<GatewayEvent[]> {
  const { events, nextCursor } = await gateway.listEvents({ cursor });
  return events.length === 0 ? [] : [...events, ...(await readWholeFeed(nextCursor))];
}
