import { type ReactNode, useState } from 'react';

import type { PublicUser } from '@api/types.gen';
import { useBlockUser } from '@/hooks/useBlockUser';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';
import { ActionMenu, type MenuAction } from '../ActionMenu';
import { ReportSheet } from '../support/ReportSheet';

interface UserMenuProps {
  user: PublicUser;
  isBlocked: boolean;
  conversationId?: string;
  /** Listed before "Report" and "Block". */
  leadingActions?: MenuAction[];
}

export function UserMenu({
  user,
  isBlocked,
  conversationId,
  leadingActions = [],
}: UserMenuProps): ReactNode {
  const t = useTranslation();
  const blockUser = useBlockUser(user);
  const unblockMutation = useUnblockUser(user);
  const [isReportOpen, setIsReportOpen] = useState(false);

  return (
    <>
      <ActionMenu
        actions={[
          ...leadingActions,
          { icon: 'flag', label: t('common.user.report'), onPress: () => setIsReportOpen(true) },
          isBlocked
            ? {
                icon: 'user-check',
                label: t('account.blocks.unblock'),
                onPress: unblockMutation.mutate,
              }
            : {
                icon: 'slash',
                label: t('account.blocks.block'),
                isDestructive: true,
                onPress: blockUser,
              },
        ]}
      />
      {isReportOpen && (
        <ReportSheet
          subject={{ userId: user.id }}
          conversationId={conversationId}
          onClose={() => setIsReportOpen(false)}
        />
      )}
    </>
  );
}
