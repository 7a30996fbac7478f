import { type Column, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { conversations, messages } from './schema/chat.js';
import { disputes } from './schema/disputes.js';
import { drafts } from './schema/drafts.js';
import { handoverEntries } from './schema/handovers.js';
import { isParcelOfParty, parcelEvents, parcels } from './schema/parcels.js';
import { ticketMessages, tickets } from './schema/tickets.js';
import { users } from './schema/users.js';

interface PhotoColumn {
  column: PgColumn;
  /** The ids that one row holds, as `uuid[]`. */
  photoIds: SQL;
}

interface RowConditions {
  /** Selects the rows that can hold a photo of `userId`. */
  isOfUser: (userId: string) => SQL;
  /** Selects the rows that an agent may need to judge `parcelIds`. */
  isEvidenceFor?: (parcelIds: string[]) => SQL;
}

/** Every column that refers to a photo. Cleanup deletes the photos that none of them holds. */
export const PHOTO_REFERENCES: (PhotoColumn & RowConditions)[] = [
  { ...describeIdColumn(users.photoId), isOfUser: (userId) => eq(users.id, userId) },
  {
    column: drafts.content,
    photoIds: sql`array(select jsonb_array_elements_text(${drafts.content} -> 'photoIds')::uuid)`,
    isOfUser: (userId) => eq(drafts.senderId, userId),
  },
  { ...describeArrayColumn(parcels.photoIds), ...createParcelConditions(parcels.id) },
  { ...describeArrayColumn(disputes.photoIds), ...createParcelConditions(disputes.parcelId) },
  { ...describeIdColumn(parcelEvents.photoId), ...createParcelConditions(parcelEvents.parcelId) },
  {
    ...describeIdColumn(handoverEntries.photoId),
    ...createParcelConditions(handoverEntries.parcelId),
  },
  {
    ...describeIdColumn(messages.photoId),
    isOfUser: (userId) => eq(messages.authorId, userId),
    isEvidenceFor: (parcelIds) => isInThreadOf(messages.conversationId, conversations, parcelIds),
  },
  {
    ...describeIdColumn(ticketMessages.photoId),
    isOfUser: (userId) => eq(ticketMessages.authorId, userId),
    isEvidenceFor: (parcelIds) => isInThreadOf(ticketMessages.ticketId, tickets, parcelIds),
  },
];

/** Selects the id of each attached photo or, given `parcelIds`, of those that are their evidence. */
export function selectAttachedPhotoIds(parcelIds?: string[]): SQL {
  const selections = PHOTO_REFERENCES.map(({ column, photoIds, isEvidenceFor }) => {
    const condition = parcelIds ? (isEvidenceFor?.(parcelIds) ?? sql`false`) : sql`true`;
    return sql`select unnest(${photoIds}) from ${column.table}
      where ${column} is not null and ${condition}`;
  });
  return sql.join(selections, sql` union all `);
}

function describeIdColumn(column: PgColumn): PhotoColumn {
  return { column, photoIds: sql`array[${column}]` };
}

function describeArrayColumn(column: PgColumn): PhotoColumn {
  return { column, photoIds: sql`${column}` };
}

function createParcelConditions(parcelId: Column): RowConditions {
  return {
    isOfUser: (userId) => isParcelOfParty(parcelId, userId),
    isEvidenceFor: (parcelIds) => inArray(parcelId, parcelIds),
  };
}

function isInThreadOf(
  threadId: Column,
  threads: typeof conversations | typeof tickets,
  parcelIds: string[],
): SQL {
  return sql`${threadId} in (
    select ${threads.id} from ${threads} where ${inArray(threads.parcelId, parcelIds)})`;
}
