import { getParcelContent } from '@api/sdk.gen';
import type { DraftContent } from '@api/types.gen';
import { createDefaultWindow } from './date-window';
import { type LocalEdit, readLocalEdit } from './local-edits';

export interface InitialEdit extends LocalEdit {
  /** The app closed before these changes were saved. */
  isRestored: boolean;
}

/** Finds what the form of a published parcel starts from. */
export async function loadInitialEdit(
  parcelId: string,
  needsNewDates: boolean,
): Promise<InitialEdit> {
  const localEdit = await readLocalEdit(parcelId);
  if (localEdit) {
    return { ...localEdit, isRestored: true };
  }
  const { data: publishedContent } = await getParcelContent({ path: { parcelId } });
  const content: DraftContent = needsNewDates
    ? { ...publishedContent, ...createDefaultWindow(publishedContent), step: 'dates' }
    : publishedContent;
  return { publishedContent, content, isRestored: false };
}
