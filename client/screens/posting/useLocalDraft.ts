import { useEffect, useEffectEvent, useRef } from 'react';

import { deleteLocalDraft, type LocalDraft, writeLocalDraft } from '@/offline/local-drafts';
import type { Wizard } from './useParcelWizard';

/** Each function stops the automatic writes. */
export interface LocalDraftControls {
  /** Keeps the form on the phone for later. */
  saveLocalDraft: () => Promise<void>;
  /** Returns to what the sender had saved on the phone, if anything. */
  revertLocalDraft: () => Promise<void>;
  removeLocalDraft: () => Promise<void>;
  isFinished: () => boolean;
}

/**
 * Writes the form to the phone as it is typed, so that it outlives the app. `isFromPhone` means
 * that `draft` was read from there, so it stays even when the form has no changes.
 */
export function useLocalDraft(
  wizard: Wizard,
  draft: LocalDraft,
  isFromPhone: boolean,
): LocalDraftControls {
  const { form, step } = wizard;
  const shouldKeep = wizard.hasChanges || isFromPhone;
  const { subscribe } = form;
  const photoKey = wizard.photos.photoIds.join();
  const isFinished = useRef(false);

  function storeDraft(nextDraft: LocalDraft | undefined): Promise<void> {
    return nextDraft ? writeLocalDraft(nextDraft) : deleteLocalDraft(draft.id);
  }

  const writeChanges = useEffectEvent(() => {
    if (!isFinished.current) {
      void storeDraft(shouldKeep ? { ...draft, content: wizard.getContent() } : undefined);
    }
  });
  useEffect(() => writeChanges(), [draft, shouldKeep, photoKey, step]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => writeChanges() }),
    [subscribe],
  );

  function storeFinalDraft(finalDraft: LocalDraft | undefined): Promise<void> {
    isFinished.current = true;
    return storeDraft(finalDraft);
  }

  return {
    saveLocalDraft: () =>
      storeFinalDraft({ ...draft, content: wizard.getContent(), isSaved: true }),
    revertLocalDraft: () => storeFinalDraft(draft.isSaved ? draft : undefined),
    removeLocalDraft: () => storeFinalDraft(undefined),
    isFinished: () => isFinished.current,
  };
}
