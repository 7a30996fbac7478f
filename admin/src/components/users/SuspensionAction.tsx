import { Ban, UserCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { reinstateUser, suspendUser } from '@api/sdk.gen';
import type { Account } from '@api/types.gen';
import { formatUserName } from '@/lib/format';
import { ReasonDialog } from '../ui/ReasonDialog';

export function SuspensionAction({ user }: { user: Account }): ReactNode {
  const path = { userId: user.id };
  return user.isSuspended ? (
    <ReasonDialog
      key="reinstate"
      label="Reinstate account"
      icon={UserCheck}
      title={`Reinstate ${formatUserName(user)}?`}
      consequence="They can post, offer and chat again, and their open parcels return to the search."
      successMessage="Account reinstated"
      onConfirm={(body) => reinstateUser({ path, body })}
    />
  ) : (
    <ReasonDialog
      key="suspend"
      isDestructive
      label="Suspend account"
      icon={Ban}
      title={`Suspend ${formatUserName(user)}?`}
      consequence="They can no longer post, offer or start a chat, their open parcels leave the search and their payouts are held. They can still finish deliveries under way and write to support."
      reasonHint="E-mailed to the user, who can answer to contest it. Do not name a reporter."
      successMessage="Account suspended"
      onConfirm={(body) => suspendUser({ path, body })}
    />
  );
}
