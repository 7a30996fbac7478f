import { useQuery } from '@tanstack/react-query';

import { getPositionSharingOptions } from '@api/@tanstack/react-query.gen';
import type { PositionSharing } from '@api/types.gen';
import { useSession } from '@/contexts/SessionContext';
import { useQueueItems } from '@/offline/useQueueItems';
import { useHasPassed } from './useRemainingSeconds';

interface SharingControl {
  /** The stop to which the user is on the way, if any. */
  sharing: PositionSharing | undefined;
  /** Takes effect on the phone at once, also offline. */
  stopSharing: () => Promise<void>;
}

export function usePositionSharing(): SharingControl {
  const { sharingStopQueue } = useSession();
  const isStopQueued = useQueueItems(sharingStopQueue).length > 0;
  const sharing = useQuery({ ...getPositionSharingOptions(), staleTime: Infinity }).data?.sharing;
  const hasExpired = useHasPassed(sharing?.expiresAt);

  async function stopSharing(): Promise<void> {
    if (sharing) {
      await sharingStopQueue.addItem(sharing.parcelId, { parcelId: sharing.parcelId });
    }
  }

  return { sharing: sharing && !isStopQueued && !hasExpired ? sharing : undefined, stopSharing };
}
