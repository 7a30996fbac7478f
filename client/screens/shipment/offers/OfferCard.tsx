import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ReceivedOffer } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconLabel } from '@/components/IconLabel';
import { ReservationNotice } from '@/components/payment/ReservationNotice';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { UserSummary } from '@/components/user/UserSummary';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { OfferActions } from './OfferActions';
import { PriceProposalNotice, ProposePriceButton } from './PriceNegotiation';

interface OfferCardProps {
  offer: ReceivedOffer;
  otherOfferCount: number;
}

/** A pending offer, or the accepted one while it waits for payment. */
export function OfferCard({ offer, otherOfferCount }: OfferCardProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { formatAppointment, formatDelivery } = useScheduleFormatters();
  const deliveryText = formatDelivery(offer);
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
        <IconLabel icon="calendar" label={formatAppointment(offer.pickupDate, offer.pickupSlot)} />
        {deliveryText && <IconLabel icon="flag" label={deliveryText} />}
        {driver.vehicleType && (
          <IconLabel icon="truck" label={t(`common.vehicles.${driver.vehicleType}`)} />
        )}
      </Row>
      {paymentDeadlineAt && <ReservationNotice deadline={paymentDeadlineAt} />}
      <PriceProposalNotice offer={offer} />
      <OfferActions offer={offer} otherOfferCount={otherOfferCount} />
      {offer.remainingProposalCount > 0 && (
        <Column style={styles.textButton}>
          <ProposePriceButton offer={offer} />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: SPACING.lg, rowGap: SPACING.xs },
  textButton: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
