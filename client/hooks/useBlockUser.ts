import { blockUser } from '@api/sdk.gen';
import type { PublicUser } from '@api/types.gen';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { getUserName } from '@/domain/user-name';
import { useApiMutation } from './useApiMutation';
import { useTranslation } from './useTranslation';

/** Returns a function that asks for confirmation and then blocks `user`. */
export function useBlockUser(user: PublicUser, onBlocked?: () => void): () => Promise<void> {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const name = getUserName(user, t);

  const blockMutation = useApiMutation({
    changes: ['account', 'parcel', 'search'],
    mutationFn: () => blockUser({ path: { userId: user.id } }),
    onSuccess: () => {
      showToast({ tone: 'success', title: t('account.blocks.blocked', { name }) });
      onBlocked?.();
    },
  });

  return async () => {
    const isConfirmed = await askConfirmation({
      title: t('account.blocks.question', { name }),
      message: t('account.blocks.consequence'),
      confirmLabel: t('account.blocks.block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blockMutation.mutate();
    }
  };
}
