import {
  and,
  type Column,
  desc,
  eq,
  inArray,
  ne,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { isInPage, PAGE_LIMIT } from '../../common/pagination.js';
import { selectJsonRow } from '../../database/json-rows.js';
import {
  createPlaceholders,
  isAnyOf,
  prepareQuery,
  prepareRowQuery,
} from '../../database/prepared-query.js';
import { disputeSettlements } from '../../database/schema/disputes.js';
import { offers } from '../../database/schema/offers.js';
import { parcels } from '../../database/schema/parcels.js';
import { users } from '../../database/schema/users.js';
import { selectHasProposalToAnswer } from '../parcels/proposal-state.js';
import { selectIsReviewClosed } from '../parcels/review-state.js';
import { FINISHED_STATUSES } from '../parcels/rules/transitions.js';
import { canInteractWith } from '../users/interaction-conditions.js';

const VIEWER_ID = sql.placeholder('viewerId');
const IS_ON_PARCEL = eq(offers.parcelId, sql.placeholder('parcelId'));

export const FIND_OFFER = prepareRowQuery('find_offer', offers, (rows) =>
  rows.where(eq(offers.id, sql.placeholder('offerId'))),
);

export const LIST_OFFERS_BY_DRIVER = prepareRowQuery('list_offers_by_driver', offers, (rows) =>
  rows
    .where(and(IS_ON_PARCEL, eq(offers.driverId, sql.placeholder('driverId'))))
    .orderBy(desc(offers.sequence)),
);

export const LIST_OFFERS_BY_STATUS = prepareRowQuery('list_offers_by_status', offers, (rows) =>
  rows
    .where(and(IS_ON_PARCEL, eq(offers.status, sql.placeholder('status'))))
    .orderBy(desc(offers.sequence)),
);

export const LIST_RECEIVED_OFFERS = prepareQuery('list_received_offers', (executor) =>
  executor
    .select({
      sequence: offers.sequence,
      offer: selectJsonRow(offers),
      driver: selectJsonRow(users),
    })
    .from(offers)
    .innerJoin(users, eq(users.id, offers.driverId))
    .where(and(IS_ON_PARCEL, isVisibleToViewer(offers.driverId), isInPage(offers.sequence)))
    .orderBy(desc(offers.sequence))
    .limit(PAGE_LIMIT),
);

export const LIST_DELIVERIES = prepareQuery('list_deliveries', (executor) => {
  const isActive = and(
    inArray(offers.status, ['pending', 'accepted']),
    notInArray(parcels.status, FINISHED_STATUSES),
  );
  return executor
    .select({
      sequence: offers.sequence,
      offer: selectJsonRow(offers),
      parcel: selectJsonRow(parcels),
      isReviewClosed: selectIsReviewClosed(VIEWER_ID),
      earningCents: sql<number>`coalesce(${disputeSettlements.driverCents}, ${offers.priceCents})`,
      hasProposalToAnswer: selectHasProposalToAnswer(VIEWER_ID),
    })
    .from(offers)
    .innerJoin(parcels, eq(parcels.id, offers.parcelId))
    .leftJoin(
      disputeSettlements,
      and(eq(disputeSettlements.parcelId, parcels.id), eq(offers.status, 'accepted')),
    )
    .where(
      and(
        eq(offers.driverId, VIEWER_ID),
        isVisibleToViewer(parcels.senderId),
        sql`${isActive} = ${sql.placeholder('isActive')}`,
        isInPage(offers.sequence),
      ),
    )
    .orderBy(desc(offers.sequence))
    .limit(PAGE_LIMIT);
});

export const UPDATE_STATUSES = prepareQuery('update_offer_statuses', (executor) =>
  executor
    .update(offers)
    .set(createPlaceholders('status', 'paymentDeadlineAt', 'declinedForOfferId'))
    .where(isAnyOf(offers.id, 'offerIds')),
);

/** A pending offer is hidden for as long as a block or a suspension prevents its acceptance. */
function isVisibleToViewer(counterpartId: Column): SQL | undefined {
  return or(ne(offers.status, 'pending'), canInteractWith(VIEWER_ID, counterpartId));
}
