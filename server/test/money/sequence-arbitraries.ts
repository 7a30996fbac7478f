import fc from 'fast-check';

import { VERIFICATION_STATUSES } from '../../src/integrations/payment/payment-gateway.js';
import {
  COVER_LEVELS_CENTS,
  MAX_PRICE_CENTS,
  MIN_PRICE_CENTS,
} from '../../src/modules/parcels/rules/pricing.js';

const PARCEL_COUNT = 2;

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

const parcelIndex = fc.nat(PARCEL_COUNT - 1);
const role = fc.constantFrom('sender', 'driver');
const card = fc.constantFrom(
  'approve',
  'approve',
  'approve',
  'challenge',
  'challenge',
  'timeout',
  'decline',
);
const priceCents = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });
const answer = fc.constantFrom('accepted', 'accepted', 'declined');
const optionalAnswer = fc.option(answer, { nil: undefined, freq: 3 });
const claimCents = fc.oneof(fc.constant(0), fc.nat(COVER_LEVELS_CENTS[0]));

const parcelPlan = fc.record({
  priceCents,
  coverLevelCents: fc.constantFrom(...COVER_LEVELS_CENTS),
  daysUntilWindow: fc.constantFrom(0, 1, 4),
  /** Mostly the same user, so that one wallet often holds several credits. */
  senderIndex: fc.constantFrom(0, 0, 0, 1),
  isCancelledAfterBooking: fc.constantFrom(false, false, false, true),
  claimCents,
  /** The agent's decision, if the parcel is disputed. Valid at every price and cover level. */
  settlement: fc.record({
    outcome: fc.constantFrom('pay', 'split', 'refund'),
    refundCents: fc.integer({ min: 1, max: MIN_PRICE_CENTS - 1 }),
    coverClaimCents: claimCents,
  }),
});
export type ParcelPlan = Generated<typeof parcelPlan>;

function defineCommand<const Type extends string, Fields>(
  type: Type,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) };
}

/** Any command can arrive in any status. `advanceParcel` is frequent, to reach the late ones. */
const command = fc.oneof(
  defineCommand('advanceParcel', 40, { parcelIndex, card }),
  defineCommand('reserveParcel', 4, { parcelIndex, priceCents }),
  defineCommand('updateOffer', 4, { parcelIndex, priceCents }),
  defineCommand('proposePrice', 6, { parcelIndex, priceCents, answer: optionalAnswer }),
  defineCommand('proposeSchedule', 12, {
    parcelIndex,
    role,
    daysFromToday: fc.constantFrom(0, 1, 3, 12),
    answer: optionalAnswer,
  }),
  defineCommand('answerProposal', 6, { parcelIndex, answer }),
  defineCommand('endOffer', 3, { parcelIndex, role }),
  defineCommand('payForParcel', 5, { parcelIndex, card }),
  defineCommand('answerChallenges', 8, {
    parcelIndex,
    isApproved: fc.constantFrom(true, true, false),
  }),
  defineCommand('cancelParcel', 3, {
    parcelIndex,
    role: fc.constantFrom('sender', 'sender', 'driver', 'agent'),
  }),
  defineCommand('openDispute', 11, { parcelIndex, role: fc.constantFrom('sender', 'agent') }),
  defineCommand('settleDispute', 2, { parcelIndex }),
  defineCommand('setPayoutAccount', 5, { parcelIndex, role }),
  defineCommand('transferBalance', 10, { parcelIndex, role }),
  defineCommand('deleteAccount', 1, { parcelIndex, role }),
  defineCommand('payWithSavedCard', 4, { parcelIndex }),
  defineCommand('chargeBack', 4, {
    parcelIndex,
    maxCents: fc.constantFrom(Infinity, Infinity, 300),
  }),
  defineCommand('winChargeback', 3, { parcelIndex }),
  defineCommand('setSuspension', 2, {
    parcelIndex,
    role,
    isSuspended: fc.constantFrom(true, false, false),
  }),
  defineCommand('returnPayout', 6, {
    parcelIndex,
    role: fc.constantFrom('driver', 'driver', 'sender'),
  }),
  defineCommand('setVerification', 2, {
    parcelIndex,
    role,
    status: fc.constantFrom('verified', ...VERIFICATION_STATUSES),
  }),
  defineCommand('processEvents', 8, { isRepeated: fc.boolean(), isReversed: fc.boolean() }),
  defineCommand('resolveChargebacks', 3, {
    decision: fc.constantFrom('pay_driver', 'reverse_earning'),
  }),
  defineCommand('retryRefusals', 2, {}),
  defineCommand('injectFaults', 12, {
    method: fc.constantFrom('authorize', 'capture', 'refund', 'payout'),
    faults: fc.array(fc.constantFrom('refuse', 'timeout_before_effect', 'timeout_after_effect'), {
      minLength: 1,
      maxLength: 2,
    }),
  }),
  defineCommand('runJobs', 4, {}),
  defineCommand('advanceClock', 6, { minutes: fc.constantFrom(1, 30, 24 * 60, 48 * 60) }),
);
export type Command = Generated<typeof command>;

export const parcelPlans = fc.array(parcelPlan, {
  minLength: PARCEL_COUNT,
  maxLength: PARCEL_COUNT,
});

/** Without `noBias`, a short run would consist mostly of short sequences. */
export const commandSequence = fc.noBias(fc.array(command, { maxLength: 100, size: 'max' }));
