import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { getUserName } from '@/domain/user-name';
import { useTranslation } from '@/hooks/useTranslation';
import { useInvitations } from './useInvitations';

/** Renders nothing unless the user has an open invitation to this parcel. */
export function InvitationNotice({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const invitation = useInvitations().data?.items.find(({ parcel }) => parcel.id === parcelId);
  return (
    invitation && (
      <Notice
        icon="mail"
        title={t('invitations.notice.title', { name: getUserName(invitation.sender, t) })}
        message={t('invitations.notice.message')}
      />
    )
  );
}
