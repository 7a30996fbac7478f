import { unblockUser } from '@api/sdk.gen';
import type { PublicUser } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { getUserName } from '@/domain/user-name';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useTranslation } from './useTranslation';

export function useUnblockUser(user: PublicUser): ApiMutation {
  const t = useTranslation();
  const showToast = useToast();
  return useApiMutation({
    changes: ['account', 'parcel', 'search'],
    mutationFn: () => unblockUser({ path: { userId: user.id } }),
    onSuccess: () =>
      showToast({
        tone: 'success',
        title: t('account.blocks.unblocked', { name: getUserName(user, t) }),
      }),
  });
}
