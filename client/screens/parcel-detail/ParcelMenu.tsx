import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { blockUser } from '@api/sdk.gen';
import type { ParcelDetail } from '@api/types.gen';
import { ActionMenu } from '@/components/ActionMenu';
import { ReportSheet } from '@/components/support/ReportSheet';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

export function ParcelMenu({ parcel }: { parcel: ParcelDetail }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const [isReportOpen, setIsReportOpen] = useState(false);
  const name = parcel.sender.displayName ?? t('common.user.deleted');
  const blocking = useApiMutation({
    mutationFn: () => blockUser({ path: { userId: parcel.sender.id } }),
    onSuccess: () => {
      showToast({ tone: 'success', title: t('parcelDetail.block.done', { name }) });
      navigation.goBack();
    },
  });

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('parcelDetail.block.title', { name }),
      message: t('parcelDetail.block.message'),
      confirmLabel: t('parcelDetail.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      blocking.mutate();
    }
  }

  return (
    <>
      <ActionMenu
        variant="surface"
        actions={[
          { icon: 'flag', label: t('parcelDetail.report'), onPress: () => setIsReportOpen(true) },
          {
            icon: 'slash',
            label: t('parcelDetail.block.action', { name }),
            isDestructive: true,
            onPress: confirmBlock,
          },
        ]}
      />
      {isReportOpen && (
        <ReportSheet subject={{ parcelId: parcel.id }} onClose={() => setIsReportOpen(false)} />
      )}
    </>
  );
}
