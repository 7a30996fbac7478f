import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { matchesFilter } from '../../database/list-conditions.js';
import { parcels } from '../../database/schema/parcels.js';
import { selectMessageWords, ticketMessages, tickets } from '../../database/schema/tickets.js';
import { containsText, foldText } from '../../database/search-text.js';
import { selectMatchingUserIds } from '../users/user-search.js';
import type { AgentTicketQuery } from './agent-tickets.schemas.js';

/** `42` and `#42`, and the app's `No. 42` and `Nº 42`. A phone number starts with 0 or is longer. */
const TICKET_NUMBER_PATTERN = /^(?:#|n[oº°]\.?)?\s*([1-9]\d{0,7})$/i;

/** A number finds its ticket whatever the filters are. */
export function matchesTicketQuery(agentId: string, query: AgentTicketQuery): SQL | undefined {
  const ticketNumber = parseTicketNumber(query.q);
  if (ticketNumber) {
    return eq(tickets.sequence, ticketNumber);
  }
  return and(
    matchesFilter(tickets.status, query.status),
    matchesFilter(tickets.topic, query.topic),
    matchesFilter(tickets.kind, query.kind),
    matchesFilter(tickets.userId, query.userId),
    matchesFilter(tickets.reportedUserId, query.reportedUserId),
    matchesFilter(tickets.parcelId, query.parcelId),
    query.assignee === 'me' ? eq(tickets.assigneeId, agentId) : undefined,
    query.assignee === 'none' ? isNull(tickets.assigneeId) : undefined,
    query.q ? matchesTicketSearch(query.q) : undefined,
  );
}

function parseTicketNumber(text = ''): number | undefined {
  const digits = TICKET_NUMBER_PATTERN.exec(text)?.[1];
  return digits ? Number(digits) : undefined;
}

function selectMatchingParcelIds(text: string): SQL {
  return sql`(select ${parcels.id} from ${parcels} where ${containsText([parcels.title], text)})`;
}

/** Finds a ticket by its user, its parcel's title or the words of a message. */
function matchesTicketSearch(text: string): SQL {
  // A union lets each branch use its own index, which an `or` would not. `is true` makes the
  // planner hash the matches once, where a join would compare each of them with each ticket.
  return sql`${tickets.id} in (
    select ${ticketMessages.ticketId} from ${ticketMessages}
    where ${selectMessageWords(ticketMessages.body)} @@ plainto_tsquery('simple', ${foldText(sql`${text}`)})
    union all
    select ${tickets.id} from ${tickets} where ${tickets.userId} in ${selectMatchingUserIds(text)}
    union all
    select ${tickets.id} from ${tickets} where ${tickets.parcelId} in ${selectMatchingParcelIds(text)}
  ) is true`;
}
