import { randomUUID } from 'node:crypto';

import { PARTIAL_CONTENT } from '../support/drafts.js';
import { createGatewayToken } from '../support/fake-payment-gateway.js';
import { buildParcelForm, PLACE_IDS } from '../support/parcels.js';
import { buildAlertForm, toRouteQuery } from '../support/routes.js';
import { server } from '../support/test-server.js';
import { createEmail, createImage, readEmailedCode } from '../support/users.js';
import type { OperationInput } from './operations.js';
import { PRIVATE_VALUES, type Scenario, VEHICLE } from './scenarios.js';

/** Markup, SQL, a LIKE wildcard, a formula, an emoji and a NUL: every text field accepts them. */
export const SPECIAL_TEXT = "<b> '; -- % =1+1 🛋️\0";

type InputFactory = (
  scenario: Scenario,
) => Partial<OperationInput> | Promise<Partial<OperationInput>>;

const DIMENSIONS = { lengthCm: 120, widthCm: 80, heightCm: 75 };

const getPickupDate = () => buildParcelForm().windowStart;
const buildOffer = () => ({ priceCents: 5500, pickupDate: getPickupDate() });
const buildParcelInput = () => ({
  body: buildParcelForm({ title: SPECIAL_TEXT, description: SPECIAL_TEXT }),
});
const buildAlertInput = async () => ({ body: await buildAlertForm() });
const buildReasonInput = () => ({ body: { reason: SPECIAL_TEXT } });
const buildMessageInput = () => ({ body: { body: SPECIAL_TEXT } });
const buildReportInput = () => ({ body: { reason: 'other', body: SPECIAL_TEXT } });
const buildPickupInput = () => ({ body: { action: 'pickup', reason: SPECIAL_TEXT } });

/** An operation that needs only path parameters has no entry. */
const INPUT_FACTORIES: Record<string, InputFactory> = {
  reportCrash: () => ({
    body: {
      errorName: 'TypeError',
      frames: ['Card:1:20'],
      appVersion: '2.0.0',
      platform: 'ios',
      isFatal: true,
    },
  }),
  requestSignInCode: () => ({ body: { email: createEmail() } }),
  verifySignInCode: async ({ anonymous }) => {
    const email = createEmail();
    await anonymous.post('/auth/code', { email }).expect(204);
    return { body: { email, code: readEmailedCode(email) } };
  },
  verifyFreshCode: () => ({ body: { code: '123456' } }),
  verifySecondFactor: () => ({ body: { code: '123456' } }),
  requestEmailChange: () => ({ body: { email: createEmail() } }),
  changeEmail: async ({ sender }) => {
    const email = createEmail();
    await sender.post('/me/email/code', { email }).expect(204);
    return { body: { email, code: readEmailedCode(email) } };
  },
  updateProfile: () => ({
    body: {
      displayName: SPECIAL_TEXT,
      accountType: 'professional',
      phone: '0639980000',
      vehicle: { ...VEHICLE },
    },
  }),
  updateVehicle: () => ({ body: { vehicle: { ...VEHICLE } } }),
  updateLocale: () => ({ body: { locale: 'fr' } }),
  updateNotificationSettings: () => ({ body: { mutedGroups: ['alerts', 'offers'] } }),
  registerDeviceToken: () => ({ body: { token: randomUUID(), platform: 'ios' } }),
  uploadPhoto: async () => ({ query: { purpose: 'parcel' }, body: await createImage().toBuffer() }),

  searchPlaces: () => ({ query: { q: SPECIAL_TEXT } }),
  estimateSize: () => ({ query: { ...DIMENSIONS } }),
  estimatePrice: () => ({
    query: {
      ...DIMENSIONS,
      pickupPlaceId: PLACE_IDS.macon,
      dropPlaceId: PLACE_IDS.auxerre,
      windowStart: getPickupDate(),
      urgency: 'standard',
    },
  }),
  listCoverQuotes: () => ({ query: { priceCents: 6000 } }),
  saveDraft: () => ({ body: { ...structuredClone(PARTIAL_CONTENT), title: SPECIAL_TEXT } }),
  saveAddress: () => ({ body: { name: 'Shop', stop: buildParcelForm().pickup } }),
  validateStops: () => {
    const { pickup, drop } = buildParcelForm();
    return { body: { pickup, drop } };
  },
  publishParcel: () => ({ body: { ...buildParcelInput().body, id: randomUUID() } }),
  editParcel: buildParcelInput,

  getMarketplace: () => ({ query: { startDate: '2027-03-01', endDate: '2027-03-08' } }),
  exportDriverEarnings: () => ({ query: { year: 2027 } }),
  getRoute: () => ({
    query: {
      originLatitude: 45.76,
      originLongitude: 4.84,
      destinationLatitude: 48.86,
      destinationLongitude: 2.35,
    },
  }),
  searchParcelsAlongRoute: async () => ({ query: toRouteQuery(await buildAlertForm()) }),
  getCorridor: async () => ({ query: toRouteQuery(await buildAlertForm()) }),
  searchParcelsNearby: () => ({ query: { latitude: 46.3, longitude: 4.8, radiusKm: 30 } }),
  planTrip: async () => {
    const { origin, destination } = await buildAlertForm();
    return { body: { origin, destination, date: getPickupDate(), maxDetourKm: 60 } };
  },
  createAlert: buildAlertInput,
  updateAlert: buildAlertInput,

  inviteDriver: ({ stranger }) => ({ body: { driverId: stranger.id } }),
  createOffer: () => ({ body: buildOffer() }),
  acceptOffer: () => ({ body: { expectedVersion: 1 } }),
  updateOffer: () => ({ body: buildOffer() }),
  proposePrice: () => ({ body: { priceCents: 5000 } }),
  answerPriceProposal: () => ({ body: { status: 'accepted' } }),
  proposeSchedule: async ({ sender, parcelId }) => {
    // A booking takes one proposal at a time, and both parties make this request.
    const { openProposal } = (await sender.get(`/parcels/${parcelId}/schedule`).expect(200)).body;
    if (openProposal) {
      await sender.post(`/schedule-proposals/${openProposal.id}/withdraw`).expect(200);
    }
    return { body: { pickupDate: buildParcelForm().windowEnd, note: SPECIAL_TEXT } };
  },
  answerScheduleProposal: () => ({ body: { status: 'accepted' } }),
  sendTripOffers: ({ parcelId }) => ({ body: { offers: [{ ...buildOffer(), parcelId }] } }),
  openConversation: ({ parcelId, driver }) => ({ body: { parcelId, driverId: driver.id } }),
  payForParcel: () => ({ body: { cardToken: createGatewayToken() } }),
  cancelParcel: () => ({ body: { expectedRefundCents: 0, reason: SPECIAL_TEXT } }),
  startPositionSharing: () => ({
    body: { stopName: 'pickup', position: { ...PRIVATE_VALUES.driverPosition } },
  }),
  updateDriverPosition: () => ({ body: { latitude: 45.99, longitude: 4.72 } }),
  submitHandover: ({ photoId }) => ({
    body: {
      clientId: randomUUID(),
      action: 'delivery',
      code: PRIVATE_VALUES.codes.delivery,
      photoId,
      deviceTime: server.clock.now(),
    },
  }),
  createReview: () => ({ body: { stars: 5, text: SPECIAL_TEXT } }),
  setPayoutAccount: () => ({ body: { accountToken: createGatewayToken(), last4: '0189' } }),
  updateBillingDetails: () => ({
    body: { name: SPECIAL_TEXT, addressLine: SPECIAL_TEXT, postcode: '71000', town: 'Mâcon' },
  }),
  getStatement: () => ({ path: { period: '2027' } }),

  createTicket: ({ parcelId }) => ({ body: { topic: 'other', parcelId, body: SPECIAL_TEXT } }),
  replyToTicket: buildMessageInput,
  requestDriverHelp: buildReportInput,
  reportListing: buildReportInput,
  reportUser: buildReportInput,
  reportProblem: () => ({ body: { reason: 'damaged', description: SPECIAL_TEXT } }),
  addClaim: () => ({ body: { claimCents: 5000 } }),

  startTicket: ({ userId }) => ({ body: { userId, topic: 'other', body: SPECIAL_TEXT } }),
  answerTicket: buildMessageInput,
  closeTicket: buildReasonInput,
  previewSettlement: () => ({ query: { outcome: 'split', refundCents: 1000 } }),
  openDispute: buildReasonInput,
  settleDispute: () => ({ body: { outcome: 'split', refundCents: 1000, reason: SPECIAL_TEXT } }),
  cancelParcelAsAgent: buildReasonInput,
  completeHandover: buildPickupInput,
  unlockCode: buildPickupInput,
  suspendUser: buildReasonInput,
  reinstateUser: buildReasonInput,
  writeOffPayout: buildReasonInput,
  releasePayouts: buildReasonInput,
  removePayoutAccount: buildReasonInput,
  resolveChargeback: () => ({ body: { decision: 'reverse_earning', reason: SPECIAL_TEXT } }),
  retryOperation: buildReasonInput,
};

/** Returns a new object at each call, so the caller may change it. */
export async function buildValidInput(
  operationId: string,
  scenario: Scenario,
): Promise<OperationInput> {
  return { path: { ...scenario }, ...(await INPUT_FACTORIES[operationId]?.(scenario)) };
}
