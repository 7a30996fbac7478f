import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

import { deleteUserValues, readUserValue, writeUserValue } from '@/offline/user-storage';

/** Unsent text, which is still there when the user returns to the thread. */
export function useMessageDraft(threadId: string): [string, Dispatch<SetStateAction<string>>] {
  const storageKey = `message-draft/${threadId}`;
  const [text, setText] = useState('');
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void readUserValue<string>(storageKey).then((storedText = '') => {
      setText((typedText) => typedText || storedText);
      setIsRestored(true);
    });
  }, [storageKey]);

  useEffect(() => {
    if (isRestored) {
      void (text ? writeUserValue(storageKey, text) : deleteUserValues([storageKey]));
    }
  }, [isRestored, storageKey, text]);

  return [text, setText];
}
