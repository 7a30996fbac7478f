import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { usePushPermission } from '@/hooks/usePushPermission';
import { useTranslation } from '@/hooks/useTranslation';
import { Notice } from '../Notice';

interface PushPermissionNoticeProps {
  /** What the user gains from notifications on this screen. */
  reason: 'alerts' | 'offers' | 'messages' | 'settings';
}

/** Asks for the permission where its use is plain. Once it is granted, this shows nothing. */
export function PushPermissionNotice({ reason }: PushPermissionNoticeProps): ReactNode {
  const t = useTranslation();
  const { permission, requestPermission } = usePushPermission();
  const message = t(`notifications.permission.reasons.${reason}`);
  switch (permission) {
    case 'undetermined':
      return (
        <Notice
          icon="bell"
          message={message}
          action={{ label: t('notifications.permission.request'), onPress: requestPermission }}
        />
      );
    case 'denied':
      return (
        <Notice
          icon="bell-off"
          tone="warning"
          title={t('notifications.permission.denied')}
          message={message}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      );
    default:
      return null;
  }
}
