import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import { parcels } from '../../database/schema/parcels.js';
import { reviews } from '../../database/schema/reviews.js';
import { users } from '../../database/schema/users.js';

/** Whether `authorId` has reviewed the parcel, or the other party has deleted their account. */
export function selectIsReviewClosed(authorId: string | Placeholder): SQL<boolean> {
  return sql`(
    exists (select from ${reviews}
      where ${reviews.parcelId} = ${parcels.id} and ${reviews.authorId} = ${authorId})
    or exists (select from ${users}
      where ${users.id} in (${parcels.senderId}, ${parcels.driverId}) and ${users.deletedAt} is not null))`;
}
