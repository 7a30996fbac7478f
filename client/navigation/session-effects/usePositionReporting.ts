import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { usePositionSharing } from '@/hooks/usePositionSharing';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';
import { startReporting, stopReporting } from '@/session/position-reporter';

/** Runs the phone's location updates for exactly as long as it shares its position. */
export function usePositionReporting(): void {
  const t = useTranslation();
  const showToast = useToast();
  const { location } = useDeviceServices();
  const { sharing, stopSharing } = usePositionSharing();
  const parcelId = sharing?.isPositionShared && sharing.isThisDevice ? sharing.parcelId : undefined;
  const expiresAt = sharing?.expiresAt;

  const handleStartFailure = useEffectEvent(() => {
    showToast({ tone: 'warning', title: t('onTheWay.startFailed') });
    void stopSharing();
  });

  useEffect(() => {
    if (parcelId && expiresAt) {
      const notification = {
        title: t('onTheWay.sharingPosition'),
        body: t('onTheWay.systemNotice'),
      };
      startReporting(location, { parcelId, expiresAt }, notification).catch(() =>
        handleStartFailure(),
      );
    } else {
      void stopReporting(location);
    }
  }, [expiresAt, location, parcelId, t]);
}
