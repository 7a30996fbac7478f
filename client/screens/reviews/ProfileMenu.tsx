import { type ReactNode, useState } from 'react';

import type { PublicProfile } from '@api/types.gen';
import { ActionMenu } from '@/components/ActionMenu';
import { ReportSheet } from '@/components/support/ReportSheet';
import { useBlockUser } from '@/hooks/useBlockUser';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';

export function ProfileMenu({ profile }: { profile: PublicProfile }): ReactNode {
  const t = useTranslation();
  const [isReporting, setIsReporting] = useState(false);
  const blockUser = useBlockUser(profile);
  const unblocking = useUnblockUser(profile);

  return (
    <>
      <ActionMenu
        actions={[
          { icon: 'flag', label: t('reviews.profile.report'), onPress: () => setIsReporting(true) },
          profile.isBlocked
            ? { icon: 'user-check', label: t('account.blocks.unblock'), onPress: unblocking.mutate }
            : {
                icon: 'slash',
                label: t('account.blocks.block'),
                isDestructive: true,
                onPress: blockUser,
              },
        ]}
      />
      {isReporting && (
        <ReportSheet subject={{ userId: profile.id }} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}
