import type { ReactNode } from 'react';

import { checkVerification } from '@api/sdk.gen';
import { openProviderPage } from '@/api/provider-page';
import { Button } from '@/components/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

/** Opens the provider's identity check. A result that comes later arrives over the socket. */
export function VerifyButton(): ReactNode {
  const t = useTranslation();
  const checkResultMutation = useApiMutation({
    changes: ['wallet', 'account'],
    mutationFn: () => checkVerification(),
  });
  const openPageMutation = useApiMutation({
    changes: [],
    mutationFn: async () => {
      const { actionUrl } = (await checkVerification()).data;
      if (actionUrl) {
        await openProviderPage(actionUrl);
      }
    },
    onSuccess: () => checkResultMutation.mutate(),
  });

  return (
    <Button
      variant="surface"
      icon="user-check"
      label={t('wallet.verification.start')}
      isBusy={openPageMutation.isPending || checkResultMutation.isPending}
      onPress={() => openPageMutation.mutate()}
    />
  );
}
