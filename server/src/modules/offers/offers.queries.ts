import { PAGE_LIMIT, isInPage } from '../../common/pagination.js';
import { disputeSettlements } from '../../database/schema/disputes.js';
import { parcels } from '../../database/schema/parcels.js';
import { users } from '../../database/schema/users.js';
import { selectHasProposalToAnswer } from '../parcels/proposal-state.js';
import { selectIsReviewClosed } from '../parcels/review-state.js';
import { FINISHED_STATUSES } from '../parcels/rules/transitions.js';
import { canInteractWith } from '../users/interaction-conditions.js';
import {
  inArray,
  ne,
  or,
  notInArray,
  type Column,
  and,
  desc,
  eq,
  type SQL,
  sql,
} from 'drizzle-orm';

import type { Executor } from '../../database/database.js';
import { createPlaceholders, isAnyOf, prepareQuery } from '../../database/prepared-query.js';
import { offers } from '../../database/schema/offers.js';

const VIEWER_ID = sql.placeholder('viewerId');
const IS_ON_PARCEL = eq(offers.parcelId, sql.placeholder('parcelId'));

/** Newest first. */
export const selectOffers = (executor: Executor, ...conditions: SQL[]) =>
  executor
    .select()
    .from(offers)
    .where(and(...conditions))
    .orderBy(desc(offers.sequence));

export const FIND_OFFER = prepareQuery('find_offer', (executor) =>
  selectOffers(executor, eq(offers.id, sql.placeholder('offerId'))),
);

export const LIST_OFFERS_BY_DRIVER = prepareQuery('list_offers_by_driver', (executor) =>
  selectOffers(executor, IS_ON_PARCEL, eq(offers.driverId, sql.placeholder('driverId'))),
);

export const LIST_OFFERS_BY_STATUS = prepareQuery('list_offers_by_status', (executor) =>
  selectOffers(executor, IS_ON_PARCEL, eq(offers.status, sql.placeholder('status'))),
);

export const LIST_RECEIVED_OFFERS = prepareQuery('list_received_offers', (executor) =>
  executor
    .select({ sequence: offers.sequence, offer: offers, driver: users })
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
      offer: offers,
      parcel: parcels,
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
