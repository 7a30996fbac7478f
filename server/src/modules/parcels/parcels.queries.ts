import { and, desc, eq, notInArray, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { isInPage, PAGE_LIMIT } from '../../common/pagination.js';
import type { Executor } from '../../database/database.js';
import { selectJsonRow } from '../../database/json-rows.js';
import { prepareQuery, prepareRowQuery } from '../../database/prepared-query.js';
import { offers } from '../../database/schema/offers.js';
import { parcelEvents, parcels } from '../../database/schema/parcels.js';
import { users } from '../../database/schema/users.js';
import { canInteractWith, selectRelationship } from '../users/interaction-conditions.js';
import { selectHasProposalToAnswer } from './proposal-state.js';
import { selectIsReviewClosed } from './review-state.js';
import { FINISHED_STATUSES } from './rules/transitions.js';

const IS_REQUESTED = eq(parcels.id, sql.placeholder('parcelId'));

const selectViewedParcels = (executor: Executor, viewerId: Placeholder) => {
  const parcelOffers = sql`from ${offers} where ${offers.parcelId} = ${parcels.id}`;
  return executor
    .select({
      sequence: parcels.sequence,
      parcel: selectJsonRow(parcels),
      sender: selectJsonRow(users),
      pendingOfferCount: sql`(select count(*) ${parcelOffers} and ${offers.status} = 'pending'
          and ${canInteractWith(parcels.senderId, offers.driverId)})`.mapWith(Number),
      hasAcceptedOffer: sql<boolean>`exists (select ${parcelOffers} and ${offers.status} = 'accepted')`,
      hasOwnOffer: sql<boolean>`exists (
          select ${parcelOffers} and ${offers.driverId} = ${viewerId}
            and ${offers.status} in ('pending', 'accepted'))`,
      hasProposalToAnswer: selectHasProposalToAnswer(viewerId),
      isReviewClosed: selectIsReviewClosed(viewerId),
      relationship: selectRelationship(viewerId, parcels.senderId),
    })
    .from(parcels)
    .innerJoin(users, eq(users.id, parcels.senderId));
};

export const FIND_VIEWED_PARCEL = prepareQuery('find_viewed_parcel', (executor) =>
  selectViewedParcels(executor, sql.placeholder('viewerId')).where(IS_REQUESTED),
);

export const selectSentParcels = (executor: Executor, condition: SQL | undefined) => {
  const senderId = sql.placeholder('senderId');
  return selectViewedParcels(executor, senderId)
    .where(and(eq(parcels.senderId, senderId), condition, isInPage(parcels.sequence)))
    .orderBy(desc(parcels.sequence))
    .limit(PAGE_LIMIT);
};

export const LIST_SENT_PARCELS = prepareQuery('list_sent_parcels', (executor) => {
  const isActive = notInArray(parcels.status, FINISHED_STATUSES);
  return selectSentParcels(executor, sql`(${isActive}) = ${sql.placeholder('isActive')}`);
});

export const FIND_PARCEL = prepareRowQuery('find_parcel', parcels, (rows) =>
  rows.where(IS_REQUESTED),
);

export const LOCK_PARCEL = prepareRowQuery('lock_parcel', parcels, (rows) =>
  rows.where(IS_REQUESTED).for('no key update'),
);

export const LIST_EVENTS = prepareRowQuery('list_parcel_events', parcelEvents, (rows) =>
  rows.where(eq(parcelEvents.parcelId, sql.placeholder('parcelId'))).orderBy(parcelEvents.sequence),
);
