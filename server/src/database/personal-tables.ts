import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { savedAddresses } from './schema/addresses.js';
import { alertMatches, alertPushCounts, alerts } from './schema/alerts.js';
import { auditEntries } from './schema/audit.js';
import { secondFactors, sessions } from './schema/auth.js';
import { savedCards } from './schema/cards.js';
import { conversations, messages } from './schema/chat.js';
import { pendingDeletions } from './schema/deletions.js';
import { disputes, disputeSettlements } from './schema/disputes.js';
import { drafts } from './schema/drafts.js';
import { driverPositions } from './schema/driver-positions.js';
import { handoverEntries } from './schema/handovers.js';
import { invitations } from './schema/invitations.js';
import { billingDetails, invoices } from './schema/invoices.js';
import { earningTotals, ledgerEntries, unpaidCredits } from './schema/ledger.js';
import { deviceTokens, mutedNotificationGroups, notifications } from './schema/notifications.js';
import { offers } from './schema/offers.js';
import { isParcelOfParty, parcelEvents, parcels } from './schema/parcels.js';
import { paymentOperations, payments } from './schema/payments.js';
import { payouts } from './schema/payouts.js';
import { photos } from './schema/photos.js';
import { scheduleProposals } from './schema/proposals.js';
import { reviews } from './schema/reviews.js';
import { ticketMessages, tickets } from './schema/tickets.js';
import { trackingLinks } from './schema/tracking.js';
import { userBlocks, users } from './schema/users.js';
import { payoutAccounts } from './schema/wallets.js';

export interface PersonalTable {
  table: PgTable;
  isOfUser: (userId: string) => SQL | undefined;
  /** Columns that the export leaves out, because they belong to someone else. */
  omittedColumns?: PgColumn[];
}

/** Deleting an account deletes these rows. */
export const DELETED_TABLES: PersonalTable[] = [
  alerts.userId,
  alertMatches.userId,
  alertPushCounts.userId,
  billingDetails.userId,
  drafts.senderId,
  driverPositions.driverId,
  invitations.driverId,
  mutedNotificationGroups.userId,
  notifications.userId,
  savedAddresses.userId,
  secondFactors.userId,
  userBlocks.blockerId,
].map(describeOwnedTable);

/** Deletion erases these by rules of their own: in part, later, or through their module. */
const ERASED_TABLES: PersonalTable[] = [
  ...[
    users.id,
    sessions.userId,
    photos.ownerId,
    parcels.senderId,
    payoutAccounts.userId,
    pendingDeletions.userId,
    savedCards.userId,
  ].map(describeOwnedTable),
  describeChildTable(deviceTokens.sessionId, sessions.id, sessions.userId),
  describeChildTable(paymentOperations.payoutId, payouts.id, payouts.userId),
  describeSenderTable(trackingLinks.parcelId),
  {
    table: reviews,
    isOfUser: (userId) => or(eq(reviews.authorId, userId), eq(reviews.targetId, userId)),
  },
];

/** These stay after a deletion, without their photos, for the accounts or for the other party. */
const KEPT_TABLES: PersonalTable[] = [
  ...[
    earningTotals.userId,
    invoices.userId,
    ledgerEntries.userId,
    messages.authorId,
    offers.driverId,
    payouts.userId,
    scheduleProposals.proposerId,
    unpaidCredits.userId,
  ].map(describeOwnedTable),
  describeSenderTable(payments.parcelId),
  describeSenderTable(disputes.parcelId),
  {
    ...describeSenderTable(disputeSettlements.parcelId),
    omittedColumns: [disputeSettlements.agentId],
  },
  describeChildTable(handoverEntries.parcelId, parcels.id, parcels.driverId),
  { ...describeOwnedTable(tickets.userId), omittedColumns: [tickets.assigneeId] },
  {
    ...describeChildTable(ticketMessages.ticketId, tickets.id, tickets.userId),
    omittedColumns: [ticketMessages.authorId],
  },
  {
    table: conversations,
    isOfUser: (userId) =>
      or(eq(conversations.senderId, userId), eq(conversations.driverId, userId)),
  },
  {
    table: parcelEvents,
    isOfUser: (userId) =>
      and(isParcelOfParty(parcelEvents.parcelId, userId), eq(parcelEvents.actorId, userId)),
  },
  {
    table: auditEntries,
    // The other entries, and the agents' notes, could reveal who reported the user.
    isOfUser: (userId) =>
      and(
        eq(auditEntries.userId, userId),
        inArray(auditEntries.action, ['suspend_user', 'reinstate_user']),
      ),
    omittedColumns: [auditEntries.agentId, auditEntries.reason],
  },
];

/** Every table with personal data. The export reads all of them. */
export const PERSONAL_TABLES = [...ERASED_TABLES, ...KEPT_TABLES, ...DELETED_TABLES];

function describeOwnedTable(ownerId: PgColumn): PersonalTable {
  return { table: ownerId.table, isOfUser: (userId) => eq(ownerId, userId) };
}

function describeChildTable(
  foreignKey: PgColumn,
  parentId: PgColumn,
  parentOwnerId: PgColumn,
): PersonalTable {
  return {
    table: foreignKey.table,
    isOfUser: (userId) => sql`${foreignKey} in (
      select ${parentId} from ${parentId.table} where ${eq(parentOwnerId, userId)})`,
  };
}

function describeSenderTable(parcelId: PgColumn): PersonalTable {
  return describeChildTable(parcelId, parcels.id, parcels.senderId);
}
