import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ParcelDetail } from '@api/types.gen';
import { ActionMenu } from '@/components/ActionMenu';
import { ReportSheet } from '@/components/support/ReportSheet';
import { useBlockUser } from '@/hooks/useBlockUser';
import { useTranslation } from '@/hooks/useTranslation';

export function ParcelMenu({ parcel }: { parcel: ParcelDetail }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const blockSender = useBlockUser(parcel.sender, navigation.goBack);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const name = parcel.sender.displayName;
  return (
    <>
      <ActionMenu
        variant="surface"
        actions={[
          { icon: 'flag', label: t('parcelDetail.report'), onPress: () => setIsReportOpen(true) },
          name !== null &&
            !parcel.isSenderBlocked && {
              icon: 'slash',
              label: t('parcelDetail.block', { name }),
              isDestructive: true,
              onPress: blockSender,
            },
        ]}
      />
      {isReportOpen && (
        <ReportSheet subject={{ parcelId: parcel.id }} onClose={() => setIsReportOpen(false)} />
      )}
    </>
  );
}
