import { type Column, type SQL, sql } from 'drizzle-orm';

import { hasParty, parcels } from '../../database/schema/parcels.js';
import { tickets } from '../../database/schema/tickets.js';

/**
 * Agents are users too. They must not learn who reported them, or what someone else tells support
 * about a parcel that they send or carry. A null `ticketIdColumn` passes.
 */
export function isTicketVisibleTo(agentId: string, ticketIdColumn: Column = tickets.id): SQL {
  return sql`(${ticketIdColumn} is null or ${ticketIdColumn} not in (
    select ${tickets.id} from ${tickets} where ${tickets.reportedUserId} = ${agentId}
    union all
    select ${tickets.id} from ${tickets} join ${parcels} on ${parcels.id} = ${tickets.parcelId}
    where ${hasParty(agentId)} and ${tickets.userId} <> ${agentId}))`;
}
