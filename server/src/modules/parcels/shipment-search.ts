import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import { parcels } from '../../database/schema/parcels.js';
import { foldText } from '../../database/search-text.js';
import { parseReference } from './rules/reference.js';

/** `text` is the parcel's reference, or each of its words occurs in the title or a town. */
export function matchesShipmentSearch(text: string): SQL | undefined {
  const sequence = parseReference(text);
  const searchedText = foldText(
    sql`concat_ws(' ', ${parcels.title}, ${parcels.pickup}->>'townName', ${parcels.drop}->>'townName')`,
  );
  const words = text.split(/[\s\p{Punctuation}]+/u);
  return or(
    sequence === undefined ? undefined : eq(parcels.sequence, sequence),
    and(...words.map((word) => sql`strpos(${searchedText}, ${foldText(sql`${word}`)}) > 0`)),
  );
}
