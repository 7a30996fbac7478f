import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { watchConnectivity } from '@/api/connectivity';
import { configureApi } from '@/api/http';
import { createQueryClient } from '@/api/query-client';
import { watchServerTime } from '@/api/server-time';
import { createRequiredContext } from '@/lib/create-required-context';
import { sendStoredCrashReport } from '@/offline/crash-reports';
import { useDeviceServices } from '@/platform/device-services';
import type { Session } from '@/session/open-session';
import { type SessionState, SessionStore } from '@/session/session-store';

const [SessionContext, useSessionContext] = createRequiredContext<{
  state: SessionState;
  store: SessionStore;
}>('Session');
export { useSessionContext };

/** For screens that exist only while someone is signed in. */
export function useSession(): Session {
  const { state } = useSessionContext();
  if (state.status !== 'signedIn') {
    throw new Error(`useSession was called while the session status is ${state.status}.`);
  }
  return state.session;
}

export function SessionProvider({
  apiUrl,
  children,
}: PropsWithChildren<{ apiUrl: string }>): ReactNode {
  const device = useDeviceServices();
  const [store] = useState(() => new SessionStore(device));
  const [signedOutQueryClient] = useState(createQueryClient);
  const state = useSyncExternalStore(store.subscribe, store.getState);

  useEffect(() => {
    configureApi(apiUrl, device.application.version);
    const stopWatchingTime = watchServerTime();
    const stopWatchingConnectivity = watchConnectivity(device.addReachabilityListener);
    const stopRevoking = onlineManager.subscribe(
      (isOnline) => isOnline && store.revokeSignedOutToken(),
    );
    void store.restoreSession();
    void sendStoredCrashReport();
    return () => {
      stopWatchingTime();
      stopWatchingConnectivity();
      stopRevoking();
      store.closeSession();
    };
  }, [apiUrl, device, store]);

  if (state.status === 'loading') {
    return null;
  }
  const session = state.status === 'signedIn' ? state.session : undefined;
  return (
    // The key discards all component state with the session, so none of it reaches the next user.
    <SessionContext key={session?.token} value={{ state, store }}>
      <QueryClientProvider client={session?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </SessionContext>
  );
}
