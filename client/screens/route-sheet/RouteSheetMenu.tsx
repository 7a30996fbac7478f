import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { ActionMenu } from '@/components/ActionMenu';
import { useTranslation } from '@/hooks/useTranslation';
import { DriverHelpSheet } from './DriverHelpSheet';
import { useParcelEntries } from './useParcelEntries';

export function RouteSheetMenu({ sheet }: { sheet: RouteSheet }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const parcelId = sheet.id;
  const pickupEntry = useParcelEntries(parcelId).pickup;
  // With an unsent pickup the driver holds the item, although the server does not know yet.
  const hasUnsentPickup = pickupEntry !== undefined && !pickupEntry.refusal;

  return (
    <>
      <ActionMenu
        actions={[
          {
            icon: 'life-buoy',
            label: t('handover.sheet.help'),
            onPress: () => setIsHelpOpen(true),
          },
          sheet.allowedActions.includes('cancel') &&
            !hasUnsentPickup && {
              icon: 'x-circle',
              label: t('handover.sheet.cancel'),
              isDestructive: true,
              onPress: () => navigation.navigate('Cancellation', { parcelId }),
            },
        ]}
      />
      {isHelpOpen && <DriverHelpSheet parcelId={parcelId} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
