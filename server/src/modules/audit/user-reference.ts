import type { Column } from 'drizzle-orm';

import type { UserRow } from '../../database/schema/users.js';

type ReferenceKey = 'id' | 'displayName' | 'email';
export type UserReference = Pick<UserRow, ReferenceKey>;

/** The columns of `userReferenceSchema`. `table` may be an alias of `users`. */
export function selectUserReference<Table extends Record<ReferenceKey, Column>>(
  table: Table,
): Pick<Table, ReferenceKey> {
  return { id: table.id, displayName: table.displayName, email: table.email };
}
