import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Timestamp } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { DeletionRefusal } from './DeletionRefusal';

export function DeletionHold({ endsAt }: { endsAt: Timestamp }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  return (
    <DeletionRefusal
      icon="clock"
      message={t('account.deletion.onHold', { date: formatDateTime(endsAt) })}
    >
      <Notice
        icon="shield"
        message={t('account.deletion.onHoldAdvice')}
        action={{
          label: t('account.deletion.checkDevices'),
          onPress: () => navigation.navigate('Devices'),
        }}
      />
    </DeletionRefusal>
  );
}
