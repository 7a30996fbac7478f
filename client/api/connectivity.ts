import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { client } from '@api/client.gen';
import { getHealth } from '@api/sdk.gen';
import { isNetworkError } from '@shared/unanswered-writes';
import type { DeviceServices } from '@/platform/device-services';
import { OfflineError } from './errors';

const PROBE_INTERVAL_MS = 5000;

/** Asks the server directly, and sets the app online or offline from the answer. */
export async function probeServer(): Promise<void> {
  const isReachable = await getHealth({ timeout: PROBE_INTERVAL_MS }).then(
    () => true,
    (error) => !isNetworkError(error),
  );
  onlineManager.setOnline(isReachable);
}

/** Throws `OfflineError` when the app is offline and a new probe confirms it. */
export async function assertOnline(): Promise<void> {
  if (!onlineManager.isOnline()) {
    await probeServer();
  }
  if (!onlineManager.isOnline()) {
    throw new OfflineError('The server cannot be reached.');
  }
}

/**
 * Keeps TanStack Query's `onlineManager` and `focusManager` current, and returns a function that
 * stops. The phone's own report is only a hint, since it can stay false while the API answers.
 */
export function watchConnectivity(
  addReachabilityListener: DeviceServices['addReachabilityListener'],
): () => void {
  function probeIfOffline(): void {
    if (!onlineManager.isOnline() && focusManager.isFocused()) {
      void probeServer();
    }
  }

  const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
  const removeReachabilityListener = addReachabilityListener((isReachable) => {
    if (isReachable === false) {
      onlineManager.setOnline(false);
    }
    probeIfOffline();
  });
  // `focusManager` outlives an Activity that Android recreates, and no change event follows.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state !== 'background');
    probeIfOffline();
  });
  const interceptorId = client.instance.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      return response;
    },
    (error) => {
      if (isNetworkError(error)) {
        onlineManager.setOnline(false);
      }
      throw error;
    },
  );

  return () => {
    clearInterval(probeTimer);
    removeReachabilityListener();
    appStateSubscription.remove();
    client.instance.interceptors.response.eject(interceptorId);
  };
}
