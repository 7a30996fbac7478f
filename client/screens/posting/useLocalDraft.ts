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

/** Writes the form to the phone as it is typed, so that it outlives the app. */
export function useLocalDraft(wizard: Wizard, draft: LocalDraft): LocalDraftControls {
  const { form, hasChanges, step } = wizard;
  const { subscribe } = form;
  const photoKey = wizard.photos.photoIds.join();
  const isFinished = useRef(false);

  const writeChanges = useEffectEvent(() => {
    if (hasChanges && !isFinished.current) {
      void writeLocalDraft({ ...draft, content: wizard.getContent() });
    }
  });
  useEffect(() => writeChanges(), [draft, hasChanges, photoKey, step]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => writeChanges() }),
    [subscribe],
  );

  function finishWith(finalDraft: LocalDraft | undefined): Promise<void> {
    isFinished.current = true;
    return finalDraft ? writeLocalDraft(finalDraft) : deleteLocalDraft(draft.id);
  }

  return {
    saveLocalDraft: () => finishWith({ ...draft, content: wizard.getContent(), isSaved: true }),
    revertLocalDraft: () => finishWith(draft.isSaved ? draft : undefined),
    removeLocalDraft: () => finishWith(undefined),
    isFinished: () => isFinished.current,
  };
}
