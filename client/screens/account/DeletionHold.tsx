import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Timestamp } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function DeletionHold({ endsAt }: { endsAt: Timestamp }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  return (
    <ScreenBody
      footer={
        <Button
          variant="outline"
          label={t('common.contactSupport')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <ResultView
        tone="warning"
        icon="clock"
        title={t('account.deletion.blocked')}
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
      </ResultView>
    </ScreenBody>
  );
}
