import type { DraftContent, ParcelContent } from '@api/types.gen';
import { deleteUserValues, readUserValue, writeUserValue } from '@/offline/user-storage';

const KEY_PREFIX = 'local-edit/';

/** Unsaved changes to a published parcel. Changing its shape needs a storage migration. */
export interface LocalEdit {
  /** The parcel as it was when the edit started. */
  publishedContent: ParcelContent;
  content: DraftContent;
}

export function readLocalEdit(parcelId: string): Promise<LocalEdit | undefined> {
  return readUserValue(KEY_PREFIX + parcelId);
}

export function writeLocalEdit(parcelId: string, edit: LocalEdit): Promise<void> {
  return writeUserValue(KEY_PREFIX + parcelId, edit);
}

export function deleteLocalEdit(parcelId: string): Promise<void> {
  return deleteUserValues([KEY_PREFIX + parcelId]);
}
