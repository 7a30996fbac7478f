import { openSettings } from 'expo-linking';
import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocationFailure } from '@/platform/location-service';

export function LocationFailureNotice({ failure }: { failure: LocationFailure }): ReactNode {
  const t = useTranslation();
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };
  return (
    <Notice
      tone="warning"
      icon="navigation"
      message={t(`search.locationFailures.${failure}`)}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
