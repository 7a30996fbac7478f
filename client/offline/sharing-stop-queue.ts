import type { QueryClient } from '@tanstack/react-query';

import { getPositionSharingQueryKey } from '@api/@tanstack/react-query.gen';
import { stopPositionSharing } from '@api/sdk.gen';
import type { SharingState } from '@api/types.gen';
import { PersistedQueue } from './persisted-queue';

/** Lets a driver stop sharing with no signal: the phone stops at once, and the server is told later. */
export function createSharingStopQueue(
  queryClient: QueryClient,
): PersistedQueue<{ parcelId: string }> {
  return new PersistedQueue<{ parcelId: string }>({
    name: 'sharing-stops',
    getOrderingKey: ({ parcelId }) => parcelId,
    sendItem: async (path, { signal }) => {
      await stopPositionSharing({ path, signal });
      const queryKey = getPositionSharingQueryKey();
      // A request that is still in flight would restore the sharing state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<SharingState>(queryKey, { sharing: null });
    },
  });
}
