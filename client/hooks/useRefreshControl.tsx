import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { probeServer } from '@/api/connectivity';
import { useTheme } from './useTheme';

/** Spins only for the user's own pull, not for a refresh in the background. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { accent, card } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) {
    return undefined;
  }

  const startRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await (onlineManager.isOnline() ? refresh() : probeServer());
    setIsRefreshing(false);
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={accent.text}
      colors={[accent.text]}
      progressBackgroundColor={card}
    />
  );
}
