import type { QueryClient } from '@tanstack/react-query';

import { deleteDraft } from '@api/sdk.gen';
import { refreshResources } from '@/api/refresh-queries';
import { PersistedQueue } from './persisted-queue';

/** Takes the phone's own drafts too: after a save with no answer, the server may hold a copy. */
export function createDraftDeletionQueue(
  queryClient: QueryClient,
): PersistedQueue<{ draftId: string }> {
  return new PersistedQueue<{ draftId: string }>({
    name: 'draft-deletions',
    getOrderingKey: ({ draftId }) => draftId,
    sendItem: async (path) => {
      await deleteDraft({ path });
      await refreshResources(queryClient, ['draft']);
    },
  });
}
