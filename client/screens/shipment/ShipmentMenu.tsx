import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { Shipment } from '@api/types.gen';
import { ActionMenu } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/hooks/useTranslation';
import { TrackingLinksSheet } from './tracking/TrackingLinksSheet';

export function ShipmentMenu({
  shipment,
  variant,
}: {
  shipment: Shipment;
  variant?: 'surface';
}): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: parcelId, allowedActions } = shipment;
  const shareAction = allowedActions.includes('share_tracking') && {
    icon: 'share' as const,
    label: t('shipment.menu.shareTracking'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      {shareAction && <IconButton {...shareAction} variant={variant} />}
      <ActionMenu
        variant={variant}
        actions={[
          allowedActions.includes('edit') && {
            icon: 'edit-2',
            label: t('shipment.menu.edit'),
            onPress: () => navigation.navigate('PostParcel', { source: 'edit', id: parcelId }),
          },
          shipment.booking !== null && {
            icon: 'file-text',
            label: t('shipment.menu.receipt'),
            onPress: () => navigation.navigate('Receipt', { parcelId }),
          },
          shareAction,
          {
            icon: 'copy',
            label: t('shipments.sendSimilar'),
            onPress: () => navigation.navigate('PostParcel', { source: 'similar', id: parcelId }),
          },
          {
            icon: 'life-buoy',
            label: t('shipment.menu.help'),
            onPress: () => navigation.navigate('NewTicket', { parcelId }),
          },
          allowedActions.includes('cancel') && {
            icon: 'x-circle',
            label: t('shipment.menu.cancel'),
            isDestructive: true,
            onPress: () => navigation.navigate('Cancellation', { parcelId }),
          },
        ]}
      />
      {isSheetOpen && (
        <TrackingLinksSheet shipment={shipment} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
