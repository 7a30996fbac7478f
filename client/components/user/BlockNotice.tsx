import type { ReactNode } from 'react';

import type { PublicUser } from '@api/types.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';
import { Notice } from '../Notice';

/** Says that the viewer has blocked `user`, and offers to unblock them. */
export function BlockNotice({ user, message }: { user: PublicUser; message: string }): ReactNode {
  const t = useTranslation();
  const unblockMutation = useUnblockUser(user);
  const action = { label: t('account.blocks.unblock'), onPress: unblockMutation.mutate };
  return <Notice icon="slash" tone="neutral" message={message} action={action} />;
}
