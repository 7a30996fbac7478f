import { eq, inArray, or, type SQL, sql } from 'drizzle-orm';

import { containsText } from '../../database/list-conditions.js';
import { parcels } from '../../database/schema/parcels.js';
import { selectMessageWords, ticketMessages, tickets } from '../../database/schema/tickets.js';
import { users } from '../../database/schema/users.js';

const TICKET_NUMBER_PATTERN = /^#?(\d{1,15})$/;

export function selectMatchingUserIds(text: string): SQL {
  return sql`(select ${users.id} from ${users} where ${containsText([users.displayName, users.email], text)})`;
}

export function selectMatchingParcelIds(text: string): SQL {
  return sql`(select ${parcels.id} from ${parcels} where ${containsText([parcels.title], text)})`;
}

/** Finds a ticket by its number, or else by its user, its parcel's title or the words of a message. */
export function matchesTicketSearch(text: string): SQL | undefined {
  const ticketNumber = TICKET_NUMBER_PATTERN.exec(text)?.[1];
  if (ticketNumber) {
    return eq(tickets.sequence, Number(ticketNumber));
  }
  const ticketIdsWithWords = sql`(
    select ${ticketMessages.ticketId} from ${ticketMessages}
    where ${selectMessageWords(ticketMessages.body)} @@ plainto_tsquery('simple', ${text}))`;
  return or(
    inArray(tickets.id, ticketIdsWithWords),
    inArray(tickets.userId, selectMatchingUserIds(text)),
    inArray(tickets.parcelId, selectMatchingParcelIds(text)),
  );
}
