import { useCallback } from 'react';

import type { DraftContent, ParcelContent } from '@api/types.gen';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { deleteLocalEdit, writeLocalEdit } from './local-edits';
import { useAutosave } from './useAutosave';
import type { Wizard } from './useParcelWizard';

interface LocalEditOptions {
  parcelId: string;
  publishedContent: ParcelContent;
  isRestored: boolean;
}

/**
 * Keeps the changes to a published parcel on the phone, and asks before leaving discards them.
 * The returned function deletes them and lets the screen close without that question.
 */
export function useLocalEdit(
  wizard: Wizard,
  { parcelId, publishedContent, isRestored }: LocalEditOptions,
): () => Promise<void> {
  const storeContent = useCallback(
    (content: DraftContent | undefined) =>
      content ? writeLocalEdit(parcelId, { publishedContent, content }) : deleteLocalEdit(parcelId),
    [parcelId, publishedContent],
  );
  const { stopAutosave } = useAutosave(wizard, storeContent, isRestored);

  function removeLocalEdit(): Promise<void> {
    stopAutosave();
    return deleteLocalEdit(parcelId);
  }

  const markSaved = useUnsavedChangesGuard(wizard.hasChanges || isRestored, removeLocalEdit);
  return () => {
    markSaved();
    return removeLocalEdit();
  };
}
