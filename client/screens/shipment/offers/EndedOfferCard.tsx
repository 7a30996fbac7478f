import type { ReactNode } from 'react';

import type { ReceivedOffer } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Avatar } from '@/components/user/Avatar';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useTranslation } from '@/hooks/useTranslation';

/** Keeps the chat button, so that the sender can ask the driver to offer again. */
export function EndedOfferCard({ offer }: { offer: ReceivedOffer }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const openChat = useOpenChat();
  const { parcelId, driver } = offer;
  return (
    <Card padding="md">
      <Row gap="md">
        <Avatar user={driver} />
        <Column grow gap="xs">
          <AppText variant="subheading" numberOfLines={2}>
            {getUserName(driver, t)}
          </AppText>
          <Row wrap gap="sm">
            <Badge label={t(`shipment.offers.statuses.${offer.status}`)} />
            <AppText variant="small" color="muted" isTabular>
              {formatEuros(offer.priceCents)}
            </AppText>
          </Row>
        </Column>
        {driver.displayName !== null && (
          <IconButton
            variant="subtle"
            icon="message-circle"
            label={t('shipment.messageDriver', { name: driver.displayName })}
            onPress={() => openChat({ parcelId, driverId: driver.id })}
          />
        )}
      </Row>
    </Card>
  );
}
