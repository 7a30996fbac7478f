import type { ReactNode } from 'react';

import { withdrawOffer } from '@api/sdk.gen';
import { Button } from '@/components/Button';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

interface WithdrawButtonProps {
  parcelId: string;
  offerId: string;
}

export function WithdrawButton({ parcelId, offerId }: WithdrawButtonProps): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const withdrawMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }],
    mutationFn: () => withdrawOffer({ path: { offerId } }),
    onSuccess: () => showToast({ tone: 'success', title: t('parcelDetail.withdraw.done') }),
  });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('parcelDetail.withdraw.title'),
      message: t('parcelDetail.withdraw.message'),
      confirmLabel: t('parcelDetail.withdraw.confirm'),
      cancelLabel: t('parcelDetail.withdraw.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawMutation.mutate();
    }
  }

  return (
    <Button
      grow
      variant="subtle"
      label={t('parcelDetail.withdraw.action')}
      isBusy={withdrawMutation.isPending}
      onPress={confirmWithdrawal}
    />
  );
}
