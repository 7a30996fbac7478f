import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ReceivedOffer } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ReservationNotice } from '@/components/payment/ReservationNotice';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { UserSummary } from '@/components/user/UserSummary';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { IconLabel } from '../IconLabel';
import { OfferActions } from './OfferActions';

interface OfferCardProps {
  offer: ReceivedOffer;
  otherOfferCount: number;
}

/** A pending offer, or the accepted one while it waits for payment. */
export function OfferCard({ offer, otherOfferCount }: OfferCardProps): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatRelativeDay } = useFormatters();
  const { driver, paymentDeadlineAt } = offer;
  const experience =
    driver.deliveryCount > 0
      ? t('common.user.deliveryCount', { count: driver.deliveryCount })
      : undefined;
  return (
    <Card isHighlighted={offer.status === 'accepted'}>
      <Row wrap gap="sm">
        <WrappingCell minWidth={130}>
          <UserSummary user={driver} tone="driver" detail={experience} />
        </WrappingCell>
        <Column align="flex-end">
          <Price cents={offer.priceCents} />
          <AppText variant="caption" color="muted">
            {t('shipment.offers.total', { total: formatEuros(offer.quote.totalCents) })}
          </AppText>
        </Column>
      </Row>
      <Row wrap style={styles.facts}>
        <IconLabel icon="calendar" label={formatRelativeDay(offer.pickupDate)} />
        {driver.vehicleType && (
          <IconLabel icon="truck" label={t(`common.vehicles.${driver.vehicleType}`)} />
        )}
      </Row>
      {paymentDeadlineAt && <ReservationNotice deadline={paymentDeadlineAt} />}
      <OfferActions offer={offer} otherOfferCount={otherOfferCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: SPACING.lg, rowGap: SPACING.xs },
});
