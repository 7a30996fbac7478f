import { and, desc, eq, type SQL, sql } from 'drizzle-orm';

import type { Executor } from '../../database/database.js';
import { prepareQuery } from '../../database/prepared-query.js';
import { offers } from '../../database/schema/offers.js';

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
