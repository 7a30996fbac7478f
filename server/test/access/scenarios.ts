import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { parcels } from '../../src/database/schema/parcels.js';
import { ParcelsRepository } from '../../src/modules/parcels/parcels.repository.js';
import { openConversation } from '../support/chat.js';
import { reportProblem } from '../support/disputes.js';
import { PARTIAL_CONTENT } from '../support/drafts.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import {
  buildParcelForm,
  completeHandover,
  createOfferedParcel,
  payForParcel,
  PLACE_IDS,
  submitHandover,
} from '../support/parcels.js';
import {
  cancelParcel,
  chargeBack,
  getLatestOperation,
  processGatewayEvents,
} from '../support/payments.js';
import { createPriceProposal, createScheduleProposal } from '../support/proposals.js';
import { createAlert } from '../support/routes.js';
import { runJobs, server } from '../support/test-server.js';
import { createTicket } from '../support/tickets.js';
import { createClient, createUser, uploadPhoto } from '../support/users.js';
import { setPayoutAccount } from '../support/wallets.js';

export const VEHICLE = {
  type: 'large_van',
  maxLengthCm: 300,
  maxVolumeM3: 10,
  maxLoadKg: 1000,
} as const;

/** Values that occur nowhere else, so that a search of a response finds them wherever they are. */
export const PRIVATE_VALUES = {
  senderPhone: '+33639981111',
  driverPhone: '+33639982222',
  pickup: { addressLine: '3 impasse Verte', contactName: 'Odile', contactPhone: '+33639983333' },
  drop: {
    addressLine: '9 impasse Bleue',
    instructions: 'Door code B52',
    contactPhone: '+33639984444',
  },
  pickupPosition: { latitude: 46.314159, longitude: 4.826535 },
  dropPosition: { latitude: 47.797932, longitude: 3.573846 },
  driverPosition: { latitude: 45.53, longitude: 4.87 },
  driverPlate: 'ZQ-417-XW',
  codes: { pickup: '4821', delivery: '7394' },
};

async function createAccounts() {
  const [stranger, sender, driver, agent] = await Promise.all([
    createUser({ vehicle: VEHICLE }),
    createUser({ vehicle: VEHICLE, phone: PRIVATE_VALUES.senderPhone }),
    createUser({
      vehicle: { ...VEHICLE, plate: PRIVATE_VALUES.driverPlate },
      phone: PRIVATE_VALUES.driverPhone,
    }),
    createUser({ vehicle: VEHICLE, isAgent: true }),
  ]);
  return { anonymous: createClient(), stranger, sender, driver, agent, userId: sender.id };
}

async function createOffered() {
  const accounts = await createAccounts();
  const { pickup, drop, pickupPosition, dropPosition, codes } = PRIVATE_VALUES;
  const parcel = await createOfferedParcel({
    ...accounts,
    form: {
      pickup: { ...pickup, placeId: PLACE_IDS.macon },
      drop: { ...drop, placeId: PLACE_IDS.auxerre },
    },
  });
  const row = await server.app.get(ParcelsRepository).getParcel(parcel.parcelId);
  await server.database.executor
    .update(parcels)
    .set({
      pickup: { ...row.pickup, ...pickupPosition },
      drop: { ...row.drop, ...dropPosition },
      pickupCode: codes.pickup,
      deliveryCode: codes.delivery,
    })
    .where(eq(parcels.id, row.id));
  const conversationId = await openConversation(parcel.driver, row.id);
  return { ...accounts, ...parcel, codes, conversationId, stopName: 'drop' };
}

/** The stranger has a visible alert along the parcel's route. */
async function createInvitable() {
  const scenario = await createOffered();
  await createAlert({ isVisibleToSenders: true }, scenario.stranger);
  return scenario;
}

async function createReserved() {
  const scenario = await createOffered();
  await scenario.sender.post(`/offers/${scenario.offerId}/accept`).expect(200);
  return scenario;
}

async function createBooked() {
  const scenario = await createReserved();
  await payForParcel(scenario).expect(200);
  await runJobs();
  return scenario;
}

async function createInvoiced() {
  const scenario = await createBooked();
  return { ...scenario, invoiceId: (await scenario.sender.get('/invoices')).body.items[0].id };
}

async function createPickedUp() {
  const scenario = await createBooked();
  const photoId = await uploadPhoto(scenario.driver, 'handover');
  await completeHandover(scenario, 'pickup', { photoId });
  return { ...scenario, photoId };
}

async function createDelivered() {
  const scenario = await createPickedUp();
  await completeHandover(scenario, 'delivery');
  return scenario;
}

async function createCompleted() {
  const scenario = await createDelivered();
  await scenario.sender.post(`/parcels/${scenario.parcelId}/confirm`).expect(204);
  await setPayoutAccount(scenario.driver);
  return scenario;
}

/** A scenario has a client for each role and the path parameters. The sender owns each resource. */
export const SCENARIO_FACTORIES = {
  accounts: createAccounts,
  offered: createOffered,
  priceProposed: async () => {
    const scenario = await createOffered();
    return { ...scenario, proposalId: await createPriceProposal(scenario) };
  },
  reserved: createReserved,
  scheduleProposed: async () => {
    const scenario = await createBooked();
    return {
      ...scenario,
      proposalId: await createScheduleProposal(scenario.sender, scenario.parcelId),
    };
  },
  booked: createBooked,
  invoiced: createInvoiced,
  pickedUp: createPickedUp,
  delivered: createDelivered,
  onTheWay: async () => {
    const scenario = await createBooked();
    const form = { stopName: 'pickup', position: PRIVATE_VALUES.driverPosition };
    await scenario.driver.put(`/parcels/${scenario.parcelId}/position-sharing`, form).expect(200);
    return scenario;
  },
  codeLocked: async () => {
    const scenario = await createBooked();
    for (let index = 0; index < 5; index += 1) {
      await submitHandover(scenario, 'pickup', { code: '0000' });
    }
    return scenario;
  },
  completed: createCompleted,
  savedCard: async () => {
    const { sender, ...scenario } = await createReserved();
    const form = { cardToken: createGatewayToken(), saveCard: true };
    await sender.post(`/parcels/${scenario.parcelId}/checkout`, form).expect(200);
    return { ...scenario, sender, cardId: (await sender.get('/me/cards')).body.items[0].id };
  },
  /** `userId` is the driver, whose earning is held. */
  chargedBack: async () => {
    const scenario = await createCompleted();
    await chargeBack(scenario.parcelId);
    await processGatewayEvents();
    const { body } = await scenario.agent.get('/agent/chargebacks');
    return { ...scenario, userId: scenario.driver.id, chargebackId: body.items[0].id };
  },
  /** The driver has deleted their account, and the gateway has refused their payout. */
  unpayableDriver: async () => {
    const scenario = await createCompleted();
    await runJobs();
    await scenario.driver.post('/wallet/payouts').expect(200);
    await scenario.driver.delete('/me').expect(204);
    server.paymentGateway.injectFault('payout', 'refuse');
    await runJobs();
    const { body } = await scenario.agent.get('/agent/refused-operations');
    return { ...scenario, operationId: body.items[0].id };
  },
  disputed: async () => {
    const scenario = await createDelivered();
    await reportProblem(scenario).expect(200);
    return scenario;
  },
  disputedWithoutClaim: async () => {
    const scenario = await createDelivered();
    await reportProblem(scenario, { claimCents: 0 }).expect(200);
    return scenario;
  },
  /** The gateway has refused the refund. */
  cancelled: async () => {
    const scenario = await createBooked();
    server.paymentGateway.injectFault('refund', 'refuse');
    await cancelParcel(scenario.sender, scenario.parcelId);
    await runJobs();
    return { ...scenario, operationId: (await getLatestOperation(scenario.parcelId, 'refund')).id };
  },
  alert: async () => {
    const scenario = await createAccounts();
    return { ...scenario, alertId: (await createAlert({}, scenario.sender)).alert.id };
  },
  invitable: createInvitable,
  invited: async () => {
    const scenario = await createInvitable();
    const { sender, stranger, parcelId } = scenario;
    await sender.post(`/parcels/${parcelId}/invitations`, { driverId: stranger.id }).expect(204);
    return scenario;
  },
  draft: async () => {
    const scenario = { ...(await createAccounts()), draftId: randomUUID() };
    await scenario.sender.put(`/drafts/${scenario.draftId}`, PARTIAL_CONTENT).expect(200);
    return scenario;
  },
  address: async () => {
    const scenario = { ...(await createAccounts()), addressId: randomUUID() };
    const stop = buildParcelForm().pickup;
    await scenario.sender.put(`/saved-addresses/${scenario.addressId}`, { stop }).expect(200);
    return scenario;
  },
  ticket: async () => {
    const scenario = await createAccounts();
    return { ...scenario, ...(await createTicket({}, scenario.sender)) };
  },
  report: async () => {
    const scenario = await createOffered();
    const path = `/users/${scenario.driver.id}/reports`;
    const { body } = await scenario.sender.post(path, { reason: 'abuse' }).expect(200);
    return { ...scenario, ticketId: body.id };
  },
  suspended: async () => {
    const scenario = await createAccounts();
    const form = { reason: 'Asked for payment outside the app.' };
    await scenario.agent.post(`/agent/users/${scenario.userId}/suspend`, form).expect(204);
    return scenario;
  },
};

export type ScenarioName = keyof typeof SCENARIO_FACTORIES;
export type Scenario = Awaited<ReturnType<typeof createAccounts>> & {
  parcelId?: string;
  photoId?: string;
};

/** Returns a function that gives each write a new scenario, and lets reads share one. */
export function createScenarioProvider() {
  const sharedScenarios: Partial<Record<ScenarioName, Promise<Scenario>>> = {};
  return (name: ScenarioName, method: string): Promise<Scenario> =>
    method === 'get'
      ? (sharedScenarios[name] ??= SCENARIO_FACTORIES[name]())
      : SCENARIO_FACTORIES[name]();
}
