import type { ReactNode } from 'react';

import type { Booking } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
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
  const { driver, driverPhone, vehicle } = booking;
  const { displayName: name, vehicleType } = driver;
  const appearance = [vehicle?.model, vehicle?.color].filter(Boolean).join(' · ');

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
      {appearance || vehicle?.plate ? (
        <Row gap="sm">
          <Icon name="truck" size={16} color="muted" />
          <AppText grow variant="small" color="muted">
            {appearance}
          </AppText>
          {vehicle?.plate ? (
            <Badge
              label={vehicle.plate}
              accessibilityLabel={`${t('account.vehicle.plate')} ${vehicle.plate}`}
            />
          ) : null}
        </Row>
      ) : null}
    </Card>
  );
}
