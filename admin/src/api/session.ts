import { useSyncExternalStore } from 'react';

import { client } from '@api/client.gen';
import { endSession } from '@api/sdk.gen';
import { clearDrafts } from '@/lib/drafts';
import { getErrorBody } from './errors';
import { queryClient } from './query-client';

const TOKEN_KEY = 'agent-session-token';
const REQUEST_TIMEOUT_MS = 20_000;

interface Session {
  token: string | null;
  /** The server ended the last session; the agent did not sign out. */
  isExpired: boolean;
}

const listeners = new Set<() => void>();
let session: Session = { token: localStorage.getItem(TOKEN_KEY), isExpired: false };

export function configureApiClient(): void {
  client.setConfig({ auth: () => session.token ?? undefined, timeout: REQUEST_TIMEOUT_MS });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (getErrorBody(error)?.code === 'unauthenticated' && session.token) {
      localStorage.removeItem(TOKEN_KEY);
      reloadSession({ isExpired: true });
    }
    throw error;
  });
  // Another tab has signed in or out.
  window.addEventListener('storage', ({ key }) => {
    if (key === TOKEN_KEY) {
      reloadSession();
    }
  });
}

export function useSession(): Session {
  return useSyncExternalStore(addListener, () => session);
}

export function startSession(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  reloadSession();
}

/** Removes the token from this browser even when the server cannot be reached. */
export async function signOut(): Promise<void> {
  await endSession({ throwOnError: false });
  clearDrafts();
  localStorage.removeItem(TOKEN_KEY);
  reloadSession();
}

function reloadSession({ isExpired = false } = {}): void {
  session = { token: localStorage.getItem(TOKEN_KEY), isExpired };
  queryClient.clear();
  listeners.forEach((listener) => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
