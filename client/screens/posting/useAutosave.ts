import { useEffect, useEffectEvent, useRef } from 'react';

import type { DraftContent } from '@api/types.gen';
import type { Wizard } from './useParcelWizard';

interface Autosave {
  stopAutosave: () => void;
  isStopped: () => boolean;
}

/**
 * Passes the form to `storeContent` as it is typed, so that it outlives the app, and undefined when
 * it has no changes. `isFromPhone` means that it was read from storage, so it stays even then.
 */
export function useAutosave(
  wizard: Wizard,
  storeContent: (content: DraftContent | undefined) => Promise<void>,
  isFromPhone: boolean,
): Autosave {
  const { subscribe } = wizard.form;
  const shouldKeep = wizard.hasChanges || isFromPhone;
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
