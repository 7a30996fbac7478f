import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { ActionMenu } from '@/components/ActionMenu';
import { ProposeScheduleSheet } from '@/components/schedule/ProposeScheduleSheet';
import { useBookingSchedule } from '@/components/schedule/useBookingSchedule';
import { useTranslation } from '@/hooks/useTranslation';
import { DriverHelpSheet } from './DriverHelpSheet';
import { useParcelEntries } from './useParcelEntries';

export function RouteSheetMenu({ sheet }: { sheet: RouteSheet }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [isProposalOpen, setIsProposalOpen] = useState(false);
  const booking = useBookingSchedule(sheet);
  const parcelId = sheet.id;
  const pickupEntry = useParcelEntries(parcelId).pickup;
  // With an unsent pickup the driver holds the item, although the server does not know yet.
  const hasUnsentPickup = pickupEntry !== undefined && !pickupEntry.refusal;

  return (
    <>
      <ActionMenu
        actions={[
          booking?.canPropose === true && {
            icon: 'calendar',
            label: t('schedule.propose.action'),
            onPress: () => setIsProposalOpen(true),
          },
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
      {isProposalOpen && booking && (
        <ProposeScheduleSheet
          parcelId={parcelId}
          schedule={booking.schedule}
          onClose={() => setIsProposalOpen(false)}
        />
      )}
      {isHelpOpen && <DriverHelpSheet parcelId={parcelId} onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
