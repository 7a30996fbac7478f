import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { phoneNetwork } from './phone-network';

let sessionQueryClient: QueryClient | undefined;

/** Pass it to `launchApp` to use `waitUntilIdle`. */
export function SessionProbe() {
  const queryClient = useQueryClient();
  useEffect(() => {
    sessionQueryClient = queryClient;
  }, [queryClient]);
  return null;
}

/** Waits until the socket is connected and no request is in flight. */
export function waitUntilIdle() {
  return waitFor(() =>
    expect({
      hasSocketAnswered: phoneNetwork.hasSocketAnswered,
      readCount: sessionQueryClient?.isFetching(),
      writeCount: sessionQueryClient?.isMutating(),
    }).toEqual({ hasSocketAnswered: true, readCount: 0, writeCount: 0 }),
  );
}
