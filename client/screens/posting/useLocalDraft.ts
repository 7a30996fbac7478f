import { useCallback } from 'react';

import type { DraftContent } from '@api/types.gen';
import { deleteLocalDraft, type LocalDraft, writeLocalDraft } from '@/offline/local-drafts';
import { useAutosave } from './useAutosave';
import type { Wizard } from './useParcelWizard';

/** Each of the three writes is final: it stops the autosave. */
export interface LocalDraftControls {
  /** Keeps the form on the phone for later. */
  saveLocalDraft: () => Promise<void>;
  /** Returns to what the sender had saved on the phone, if anything. */
  revertLocalDraft: () => Promise<void>;
  removeLocalDraft: () => Promise<void>;
  isFinished: () => boolean;
}

/** Keeps the form of an unpublished parcel on the phone. */
export function useLocalDraft(
  wizard: Wizard,
  draft: LocalDraft,
  isFromStorage: boolean,
): LocalDraftControls {
  const storeContent = useCallback(
    (content: DraftContent | undefined) =>
      content ? writeLocalDraft({ ...draft, content }) : deleteLocalDraft(draft.id),
    [draft],
  );
  const { stopAutosave, isStopped } = useAutosave(wizard, storeContent, isFromStorage);

  function storeFinalDraft(finalDraft: LocalDraft | undefined): Promise<void> {
    stopAutosave();
    return finalDraft ? writeLocalDraft(finalDraft) : deleteLocalDraft(draft.id);
  }

  return {
    saveLocalDraft: () =>
      storeFinalDraft({ ...draft, content: wizard.getContent(), isSaved: true }),
    revertLocalDraft: () => storeFinalDraft(draft.isSaved ? draft : undefined),
    removeLocalDraft: () => storeFinalDraft(undefined),
    isFinished: isStopped,
  };
}
