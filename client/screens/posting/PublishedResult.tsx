import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PushPermissionNotice } from '@/components/notifications/PushPermissionNotice';
import { ParcelCard } from '@/components/parcel/ParcelCard';
import { ResultView } from '@/components/ResultView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { getStatusBadge } from '@/domain/status-badge';
import { useTranslation } from '@/hooks/useTranslation';

interface PublishedResultProps {
  shipment: Shipment;
  onDone: () => void;
}

export function PublishedResult({ shipment, onDone }: PublishedResultProps): ReactNode {
  const t = useTranslation();
  return (
    <Screen>
      <ScreenBody footer={<Button label={t('posting.published.openShipments')} onPress={onDone} />}>
        <ResultView
          tone="success"
          illustration="published"
          title={t('posting.published.title')}
          message={t('posting.published.message')}
        >
          <ParcelCard parcel={shipment} badge={getStatusBadge(shipment.status, t)} />
          <AppText selectable variant="small" color="muted" align="center">
            {t('shipments.reference', { reference: shipment.reference })}
          </AppText>
          <PushPermissionNotice reason="offers" />
        </ResultView>
      </ScreenBody>
    </Screen>
  );
}
