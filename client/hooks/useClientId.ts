import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface ClientIds {
  getClientId: (content: object) => string;
  /** Call this after a success, so that the same content can be sent again on purpose. */
  resetClientId: () => void;
}

/**
 * A request with no answer may still have arrived. Retrying the same content reuses its `clientId`,
 * so the server stores it once; edited content gets a new one, so that the edit is not dropped.
 */
export function useClientId(): ClientIds {
  const lastAttempt = useRef<{ contentKey: string; clientId: string }>(undefined);
  return {
    getClientId: (content) => {
      const contentKey = JSON.stringify(content);
      if (lastAttempt.current?.contentKey !== contentKey) {
        lastAttempt.current = { contentKey, clientId: randomUUID() };
      }
      return lastAttempt.current.clientId;
    },
    resetClientId: () => {
      lastAttempt.current = undefined;
    },
  };
}
