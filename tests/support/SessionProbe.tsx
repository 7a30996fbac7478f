import { useIsFetching, useIsMutating } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';

import { useSocketEvent } from '@/hooks/useSocketEvent';

/** Pass it to `launchApp` to use `waitUntilIdle`. */
export function SessionProbe() {
  const [isConnected, setIsConnected] = useState(false);
  useSocketEvent('session.ready', () => setIsConnected(true));
  const requestCount = useIsFetching() + useIsMutating();
  return isConnected && requestCount === 0 ? <View testID="idle-session" /> : null;
}

/** Waits until the socket is connected and no request is in flight. */
export function waitUntilIdle() {
  return screen.findByTestId('idle-session', { includeHiddenElements: true });
}
