import { useEffect, useEffectEvent, useRef } from 'react';

import type { DraftContent } from '@api/types.gen';
import type { Wizard } from './useParcelWizard';

interface Autosave {
  stopAutosave: () => void;
  isStopped: () => boolean;
}

/**
 * Calls `storeContent` at each change to the form, so that it survives a restart. It passes undefined
 * for a form with no changes, unless `isFromStorage`.
 */
export function useAutosave(
  wizard: Wizard,
  storeContent: (content: DraftContent | undefined) => Promise<void>,
  isFromStorage: boolean,
): Autosave {
  const { subscribe } = wizard.form;
  const shouldKeep = wizard.hasChanges || isFromStorage;
  const photoKey = wizard.photos.photoIds.join();
  const isStopped = useRef(false);

  const storeChanges = useEffectEvent(() => {
    if (!isStopped.current) {
      void storeContent(shouldKeep ? wizard.getContent() : undefined);
    }
  });
  useEffect(() => storeChanges(), [storeContent, shouldKeep, photoKey, wizard.step]);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => storeChanges() }),
    [subscribe],
  );

  return {
    stopAutosave: () => {
      isStopped.current = true;
    },
    isStopped: () => isStopped.current,
  };
}
