import { type Column, or, type SQL, sql } from 'drizzle-orm';

import { users } from '../../database/schema/users.js';
import { containsText } from '../../database/search-text.js';

const PHONE_PATTERN = /^\+?[\d\s.()-]+$/;
const MIN_PHONE_DIGIT_COUNT = 3;

type SearchedColumns = Record<'displayName' | 'email' | 'phone', Column>;

/** Finds a user by part of their name, e-mail or phone number. `table` may be an alias of `users`. */
export function matchesUserSearch(text: string, table: SearchedColumns = users): SQL | undefined {
  // Numbers are stored as E.164, which has no separators and no national prefix.
  const digits = text.replace(/\(0\)|\D/g, '').replace(/^0+/, '');
  const isPhone = PHONE_PATTERN.test(text) && digits.length >= MIN_PHONE_DIGIT_COUNT;
  return or(
    containsText([table.displayName, table.email], text),
    containsText([table.phone], isPhone ? digits : text),
  );
}

export function selectMatchingUserIds(text: string): SQL {
  return sql`(select ${users.id} from ${users} where ${matchesUserSearch(text)})`;
}
