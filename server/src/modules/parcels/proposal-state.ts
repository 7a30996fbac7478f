import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import { parcels } from '../../database/schema/parcels.js';
import { scheduleProposals } from '../../database/schema/proposals.js';

/** For a query on `parcels`: the other party has proposed a new date that `userId` has not answered. */
export function selectHasProposalToAnswer(userId: string | Placeholder): SQL<boolean> {
  return sql`exists (
    select from ${scheduleProposals}
    where ${scheduleProposals.parcelId} = ${parcels.id} and ${scheduleProposals.status} = 'open'
      and ${scheduleProposals.proposerId} <> ${userId})`;
}
