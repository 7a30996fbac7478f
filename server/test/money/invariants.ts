import { inArray, or } from 'drizzle-orm';
import { expect } from 'vitest';

import {
  type LedgerAccount,
  ledgerEntries,
  type LedgerEntryKind,
  type LedgerEntryRow,
} from '../../src/database/schema/ledger.js';
import { payments } from '../../src/database/schema/payments.js';
import {
  COMPLETED_STATUSES,
  FINISHED_STATUSES,
  IN_PROGRESS_STATUSES,
} from '../../src/modules/parcels/rules/transitions.js';
import { server } from '../support/test-server.js';
import type { Simulation } from './simulation.js';

type Snapshot = Awaited<ReturnType<typeof takeSnapshot>>;

/** Copies what the database and the gateway have recorded about `simulation`. */
export async function takeSnapshot(simulation: Simulation) {
  const { executor } = server.database;
  const parcelIds = simulation.parcels.map(({ id }) => id);
  const userIds = simulation.users.map(({ id }) => id);
  return {
    entries: await executor
      .select()
      .from(ledgerEntries)
      .where(or(inArray(ledgerEntries.parcelId, parcelIds), inArray(ledgerEntries.userId, userIds)))
      .orderBy(ledgerEntries.sequence),
    payments: await executor.select().from(payments).where(inArray(payments.parcelId, parcelIds)),
    parcels: await Promise.all(
      simulation.parcels.map(async (parcel) => ({
        ...(await parcel.getRow()),
        expectedPriceCents: parcel.negotiation.expectedPriceCents,
        expectedPickupDate: parcel.negotiation.expectedPickupDate,
      })),
    ),
    users: await Promise.all(
      simulation.users.map(async (user) => ({
        ...(await user.getRow()),
        wallet: await user.getWallet(),
        gatewayPayoutCents: sumKeptPayouts(user.id),
        gatewayVerification: server.paymentGateway.beneficiaries.verifications.get(user.id) ?? null,
        refusalKinds: (await user.listRefusals()).map(({ kind }) => kind),
      })),
    ),
    authorizations: structuredClone(server.paymentGateway.authorizations),
  };
}

export function assertInvariants(snapshot: Snapshot) {
  assertBookingsMatchAgreements(snapshot);
  assertCardsMatchGateway(snapshot);
  assertPayoutsMatchGateway(snapshot);
  assertVerificationsMatchGateway(snapshot);
  assertWalletsMatchLedger(snapshot);
  assertPaymentsAreDivided(snapshot);
  assertChargebacksEarnNothing(snapshot);
  assertWalletsAreNeverNegative(snapshot);
  assertEscrowMatchesStatus(snapshot);
  assertCo2MatchesDeliveries(snapshot);
}

/** No sequence may leave money where neither a deadline nor an agent can move it. */
export function assertNothingIsOwed({ entries, users, authorizations }: Snapshot) {
  for (const account of ['escrow', 'refunds_due', 'wallet', 'payouts_due'] as const) {
    expect(computeBalance(entries, account), `final balance of ${account}`).toBe(0);
  }
  const refusalKinds = users.flatMap((user) => user.refusalKinds);
  expect(refusalKinds, 'unresolved refusals').toEqual([]);

  const collectedCents = sumCents(
    [...authorizations.values()]
      .filter(({ status }) => status === 'captured')
      .map((record) => record.amountCents - record.refundedCents - record.chargedBackCents),
  );
  const paidOutCents = sumCents(users.map((user) => user.gatewayPayoutCents));
  expect(computeBalance(entries, 'platform'), 'final balance of platform').toBe(
    collectedCents - paidOutCents,
  );
}

function assertCardsMatchGateway({ entries, payments, authorizations }: Snapshot) {
  const ledgerRecords = payments
    .filter(({ providerRef }) => providerRef !== null)
    .map(({ id, providerRef }) => {
      const paymentEntries = entries.filter(({ paymentId }) => paymentId === id);
      return {
        providerRef,
        chargedCents: sumEntries(paymentEntries, 'payment'),
        returnedCents: sumEntries(paymentEntries, 'refund_paid'),
        chargedBackCents:
          sumEntries(paymentEntries, 'chargeback') - sumEntries(paymentEntries, 'chargeback_won'),
      };
    });
  const gatewayRecords = [...authorizations].map(([providerRef, record]) => ({
    providerRef,
    chargedCents: record.amountCents,
    returnedCents: record.status === 'voided' ? record.amountCents : record.refundedCents,
    chargedBackCents: record.chargedBackCents,
  }));
  expect(new Set(ledgerRecords), 'charges and refunds').toEqual(new Set(gatewayRecords));
}

function assertPayoutsMatchGateway(snapshot: Snapshot) {
  for (const { id, gatewayPayoutCents } of snapshot.users) {
    const userEntries = snapshot.entries.filter(({ userId }) => userId === id);
    expect(computeBalance(userEntries, 'bank'), 'payouts').toBe(gatewayPayoutCents);
  }
  for (const { id } of snapshot.parcels.filter(({ status }) => status === 'paid_out')) {
    const authorization = snapshot.authorizations.get(getPayment(snapshot, id).providerRef!);
    expect(authorization?.status, 'authorization of a paid_out parcel').toBe('captured');
  }
}

function assertVerificationsMatchGateway({ users }: Snapshot) {
  for (const { verification, gatewayVerification } of users.filter((user) => !user.deletedAt)) {
    expect(verification, 'verification').toEqual(gatewayVerification);
  }
}

function assertWalletsMatchLedger({ entries, users }: Snapshot) {
  for (const { id, wallet } of users) {
    const userEntries = entries.filter(({ userId }) => userId === id);
    expect(wallet.balanceCents, 'shown balance').toBe(computeBalance(userEntries, 'wallet'));
  }
}

function assertPaymentsAreDivided(snapshot: Snapshot) {
  const finishedParcels = snapshot.parcels.filter(
    ({ status, driverId }) => driverId !== null && FINISHED_STATUSES.includes(status),
  );
  for (const { id, status } of finishedParcels) {
    const payment = getPayment(snapshot, id);
    const entries = snapshot.entries.filter(({ paymentId }) => paymentId === payment.id);
    const refundCents = sumEntries(entries, 'refund_requested');
    const creditCents = sumEntries(entries, 'earning') + sumEntries(entries, 'cancellation_share');
    const feesCents = status === 'cancelled' ? 0 : payment.feeCents + payment.coverFeeCents;
    expect(refundCents + creditCents + feesCents, `division of a ${status} payment`).toBe(
      payment.amountCents,
    );
  }
}

/** The platform recovers from the sender and the driver no more than the bank has taken. */
function assertChargebacksEarnNothing(snapshot: Snapshot) {
  for (const { id, driverId } of snapshot.parcels.filter((parcel) => parcel.driverId !== null)) {
    const payment = getPayment(snapshot, id);
    const entries = snapshot.entries.filter(({ paymentId }) => paymentId === payment.id);
    const offsetCents =
      sumEntries(entries, 'refund_offset') - sumEntries(entries, 'refund_restored');
    // A deleted driver's closed wallet gets nothing back.
    const reversedCents = snapshot.users.find((user) => user.id === driverId)?.deletedAt
      ? 0
      : sumEntries(entries, 'credit_reversed') - sumEntries(entries, 'credit_restored');
    expect(offsetCents + reversedCents, 'recovered from chargebacks').toBeLessThanOrEqual(
      snapshot.authorizations.get(payment.providerRef!)!.chargedBackCents,
    );
  }
}

function assertWalletsAreNeverNegative({ entries, users }: Snapshot) {
  for (const { id } of users) {
    let balanceCents = 0;
    for (const entry of entries.filter(({ userId }) => userId === id)) {
      balanceCents += computeBalance([entry], 'wallet');
      expect(balanceCents, `wallet after ${entry.kind}`).toBeGreaterThanOrEqual(0);
    }
  }
}

function assertEscrowMatchesStatus(snapshot: Snapshot) {
  for (const { id, status } of snapshot.parcels) {
    const entries = snapshot.entries.filter(({ parcelId }) => parcelId === id);
    expect(computeBalance(entries, 'escrow'), `escrow of a ${status} parcel`).toBe(
      IN_PROGRESS_STATUSES.includes(status) ? getPayment(snapshot, id).amountCents : 0,
    );
  }
}

function assertBookingsMatchAgreements(snapshot: Snapshot) {
  for (const parcel of snapshot.parcels.filter(({ driverId }) => driverId !== null)) {
    const { amountCents, feeCents, coverFeeCents } = getPayment(snapshot, parcel.id);
    expect(amountCents - feeCents - coverFeeCents, 'paid price').toBe(parcel.expectedPriceCents);
    expect(parcel.agreedPriceCents, 'agreedPriceCents').toBe(parcel.expectedPriceCents);
    expect(parcel.pickupDate, 'pickupDate').toBe(parcel.expectedPickupDate);
  }
}

/** Both users are party to every parcel. */
function assertCo2MatchesDeliveries({ parcels, users }: Snapshot) {
  const completedCount = parcels.filter(({ status }) => COMPLETED_STATUSES.includes(status)).length;
  for (const { co2SavedKg } of users) {
    expect(co2SavedKg, 'co2SavedKg').toBe(25 * completedCount);
  }
}

function sumKeptPayouts(userId: string) {
  return sumCents(
    server.paymentGateway.payouts
      .filter(({ beneficiaryRef, isReturned }) => beneficiaryRef === userId && !isReturned)
      .map(({ amountCents }) => amountCents),
  );
}

function getPayment({ payments }: Snapshot, parcelId: string) {
  return payments.find((payment) => payment.parcelId === parcelId && payment.status !== 'failed')!;
}

function computeBalance(entries: LedgerEntryRow[], account: LedgerAccount) {
  const credits = entries.filter(({ targetAccount }) => targetAccount === account);
  const debits = entries.filter(({ sourceAccount }) => sourceAccount === account);
  return sumAmounts(credits) - sumAmounts(debits);
}

function sumEntries(entries: LedgerEntryRow[], kind: LedgerEntryKind) {
  return sumAmounts(entries.filter((entry) => entry.kind === kind));
}

function sumAmounts(entries: LedgerEntryRow[]) {
  return sumCents(entries.map(({ amountCents }) => amountCents));
}

function sumCents(amounts: number[]) {
  return amounts.reduce((totalCents, cents) => totalCents + cents, 0);
}
