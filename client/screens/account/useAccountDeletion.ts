import type { UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '@api/sdk.gen';
import { describeWriteError } from '@/api/errors';
import { useSession, useSessionContext } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Deletes the account, then erases its data from the phone. It takes the forfeited cents. */
export function useAccountDeletion(): UseMutationResult<unknown, Error, number> {
  const t = useTranslation();
  const showToast = useToast();
  const { store } = useSessionContext();
  const { socket } = useSession();

  return useApiMutation({
    changes: ['wallet'],
    mutationFn: (forfeitedCents: number) => {
      // Deletion closes the socket. That would read as an expired session, which keeps local data.
      socket.disconnect();
      return deleteAccount({ query: { forfeitedCents } });
    },
    onSuccess: async () => {
      await store.signOut();
      showToast({ tone: 'success', title: t('account.deletion.done') });
    },
    onError: (error) => {
      socket.connect();
      showToast({ tone: 'error', title: describeWriteError(error, t) });
    },
  });
}
