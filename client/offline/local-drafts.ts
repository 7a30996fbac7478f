import type { DraftContent } from '@api/types.gen';
import { deleteUserValues, listUserKeys, readUserValue, writeUserValue } from './user-storage';

const KEY_PREFIX = 'local-draft/';

/** A parcel form kept on the phone as it is typed. Changing its shape needs a storage migration. */
export interface LocalDraft {
  /** Shared with the server's draft and the parcel, so a repeated request creates nothing twice. */
  id: string;
  /** The version of the server's draft that `content` started from, if there is one. */
  version?: number;
  content: DraftContent;
  /** The sender chose to keep it for later. Otherwise the app closed while they were typing. */
  isSaved: boolean;
}

export function readLocalDraft(id: string): Promise<LocalDraft | undefined> {
  return readUserValue(KEY_PREFIX + id);
}

export async function listLocalDrafts(): Promise<LocalDraft[]> {
  const keys = await listUserKeys(KEY_PREFIX);
  const drafts = await Promise.all(keys.map((key) => readUserValue<LocalDraft>(key)));
  return drafts.filter((draft) => draft !== undefined);
}

export function writeLocalDraft(draft: LocalDraft): Promise<void> {
  return writeUserValue(KEY_PREFIX + draft.id, draft);
}

export function deleteLocalDraft(id: string): Promise<void> {
  return deleteUserValues([KEY_PREFIX + id]);
}
