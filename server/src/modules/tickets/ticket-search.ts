import { eq, type SQL, sql } from 'drizzle-orm';

import { containsText } from '../../database/list-conditions.js';
import { parcels } from '../../database/schema/parcels.js';
import { selectMessageWords, ticketMessages, tickets } from '../../database/schema/tickets.js';
import { users } from '../../database/schema/users.js';

const TICKET_NUMBER_PATTERN = /^#?(\d{1,15})$/;

export function selectMatchingUserIds(text: string): SQL {
  return sql`(select ${users.id} from ${users} where ${containsText([users.displayName, users.email], text)})`;
}

function selectMatchingParcelIds(text: string): SQL {
  return sql`(select ${parcels.id} from ${parcels} where ${containsText([parcels.title], text)})`;
}

/** Finds a ticket by its number, or else by its user, its parcel's title or the words of a message. */
export function matchesTicketSearch(text: string): SQL {
  const ticketNumber = TICKET_NUMBER_PATTERN.exec(text)?.[1];
  if (ticketNumber) {
    return eq(tickets.sequence, Number(ticketNumber));
  }
  // A union lets each branch use its own index, which an `or` would not. `is true` makes the
  // planner hash the matches once, where a join would compare each of them with each ticket.
  return sql`${tickets.id} in (
    select ${ticketMessages.ticketId} from ${ticketMessages}
    where ${selectMessageWords(ticketMessages.body)} @@ plainto_tsquery('simple', ${text})
    union all
    select ${tickets.id} from ${tickets} where ${tickets.userId} in ${selectMatchingUserIds(text)}
    union all
    select ${tickets.id} from ${tickets} where ${tickets.parcelId} in ${selectMatchingParcelIds(text)}
  ) is true`;
}
