import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { listLocalDrafts, type LocalDraft } from '@/offline/local-drafts';

/** The forms kept on the phone, read again each time that the screen gains focus. */
export function useLocalDrafts(): { localDrafts: LocalDraft[]; reloadLocalDrafts: () => void } {
  const [localDrafts, setLocalDrafts] = useState<LocalDraft[]>([]);
  const reloadLocalDrafts = useCallback(() => void listLocalDrafts().then(setLocalDrafts), []);
  useFocusEffect(reloadLocalDrafts);
  return { localDrafts, reloadLocalDrafts };
}
