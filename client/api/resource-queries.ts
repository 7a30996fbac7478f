import type { QueryKey } from '@tanstack/react-query';

import type * as sdk from '@api/sdk.gen';
import type { ResourceChange } from '@api/types.gen';
import { describeQueryKey } from './query-client';

/** What the server reports over the socket, and the lists that only the app itself refreshes. */
export type Resource = ResourceChange['resource'] | 'invitation' | 'search';

/** Every instance of a resource, or the one with this `id`. */
export type Change = Resource | { resource: Resource; id: string };

/** The reads that show each resource. */
export const QUERIES_BY_RESOURCE: Record<Resource, (keyof typeof sdk)[]> = {
  account: [
    'getAccount',
    'getConversation',
    'getPublicProfile',
    'getRatingDistribution',
    'listBlockedUsers',
    'listConversations',
    'listReviews',
  ],
  address: ['listSavedAddresses'],
  alert: ['listAlerts'],
  card: ['listSavedCards'],
  /** Another user was blocked, unblocked, suspended, reinstated or deleted. */
  counterpart: [
    'getConversation',
    'getParcel',
    'getRouteSheet',
    'getShipment',
    'listAlerts',
    'listBlockedUsers',
    'listConversations',
    'listDeliveries',
    'listInvitations',
    'listMatchingDrivers',
    'listReceivedOffers',
    'listShipments',
    'searchParcelsAlongRoute',
    'searchParcelsNearby',
  ],
  draft: ['getDraft', 'listDrafts'],
  invitation: ['listInvitations', 'listMatchingDrivers'],
  parcel: [
    'getBookingSchedule',
    'getCancellationPreview',
    'getCheckout',
    'getConversation',
    'getDeletionPreview',
    'getDispute',
    'getDisputeTerms',
    'getOwnOffer',
    'getParcel',
    'getParcelContent',
    'getReceipt',
    'getReviewSubject',
    'getRouteSheet',
    'getScheduleOptions',
    'getShipment',
    'listConversations',
    'listDeliveries',
    'listDeliveryDays',
    'listInvitations',
    'listMatchingDrivers',
    'listInvoices',
    'listReceivedOffers',
    'listShipments',
    'listTrackingLinks',
  ],
  search: ['listAlerts', 'planTrip', 'searchParcelsAlongRoute', 'searchParcelsNearby'],
  settings: ['getBillingDetails', 'getNotificationSettings', 'listSessions'],
  sharing: ['getDriverPosition', 'getPositionSharing'],
  ticket: ['getTicket', 'listTicketMessages', 'listTickets'],
  wallet: ['getDeletionPreview', 'getWallet', 'getYearlyEarnings', 'listWalletEntries'],
};

/** True unless the query shows another resource, or another instance of this one. */
export function isAffectedBy(queryKey: QueryKey, change: Change): boolean {
  const { operationId, path } = describeQueryKey(queryKey);
  const { resource, id } =
    typeof change === 'string' ? { resource: change, id: undefined } : change;
  const queryResourceId = path[`${resource}Id`];
  const isOtherInstance = Boolean(id && queryResourceId && queryResourceId !== id);
  return QUERIES_BY_RESOURCE[resource].some((name) => name === operationId) && !isOtherInstance;
}

/** True for the queries of the changed instance itself, and not for the lists that hold it. */
export function isSubjectOf(queryKey: QueryKey, change: Change): boolean {
  const pathIds = Object.values(describeQueryKey(queryKey).path);
  return (
    isAffectedBy(queryKey, change) && (typeof change === 'string' || pathIds.includes(change.id))
  );
}
