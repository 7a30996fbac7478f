import type { ReactNode } from 'react';

import type { Booking } from '@api/types.gen';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { UserSummary } from '@/components/user/UserSummary';
import { WrappingCell } from '@/components/WrappingCell';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useTranslation } from '@/hooks/useTranslation';

export function DriverCard({
  parcelId,
  booking,
}: {
  parcelId: string;
  booking: Booking;
}): ReactNode {
  const t = useTranslation();
  const openChat = useOpenChat();
  const callPhone = useCallPhone();
  const { driver, driverPhone } = booking;
  const { displayName: name, vehicleType } = driver;

  return (
    <Card padding="md">
      <Row wrap gap="sm">
        <WrappingCell minWidth={140}>
          <UserSummary
            user={driver}
            tone="driver"
            detail={vehicleType ? t(`common.vehicles.${vehicleType}`) : undefined}
          />
        </WrappingCell>
        {name !== null && (
          <IconButton
            variant="tinted"
            icon="message-circle"
            label={t('shipment.messageDriver', { name })}
            onPress={() => openChat({ parcelId, driverId: driver.id })}
          />
        )}
        {name !== null && driverPhone !== null && (
          <IconButton
            variant="tinted"
            icon="phone"
            label={t('shipment.callDriver', { name })}
            onPress={() => callPhone(driverPhone)}
          />
        )}
      </Row>
    </Card>
  );
}
