import { useSession } from '@/contexts/SessionContext';
import { findParcelEntries, type ParcelEntries } from '@/domain/handover-progress';
import { useQueueItems } from '@/offline/useQueueItems';

export function useParcelEntries(parcelId: string): ParcelEntries {
  return findParcelEntries(useQueueItems(useSession().handoverQueue), parcelId);
}
