import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Checkout } from '@api/types.gen';
import { AmountRow } from '@/components/AmountRow';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconLabel } from '@/components/IconLabel';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import type { ScreenProps } from '@/constants/routes';
import { getUserName } from '@/domain/user-name';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function BookedView({ checkout }: { checkout: Checkout }): ReactNode {
  const t = useTranslation();
  const { formatAppointment, formatDelivery } = useScheduleFormatters();
  const { parcel, driver, quote, pickupDate, pickupSlot } = checkout;
  const deliveryText = formatDelivery(checkout);
  return (
    <ScreenBody footer={<ViewShipmentButton />}>
      <ResultView
        tone="success"
        illustration="booked"
        title={t('checkout.booked.title')}
        message={t('checkout.booked.message', {
          name: getUserName(driver, t),
        })}
      >
        <Card>
          <ParcelLine parcel={parcel} />
          <IconLabel icon="calendar" label={formatAppointment(pickupDate, pickupSlot)} />
          {deliveryText && <IconLabel icon="flag" label={deliveryText} />}
          <Divider />
          <AmountRow isTotal label={t('checkout.booked.paid')} cents={quote.totalCents} />
        </Card>
      </ResultView>
    </ScreenBody>
  );
}

export function CheckoutEndedView({
  cause,
}: {
  cause: 'expired' | 'expiredWhilePending' | 'cancelled';
}): ReactNode {
  const t = useTranslation();
  return (
    <ScreenBody footer={<ViewShipmentButton />}>
      <ResultView
        tone="warning"
        icon={cause === 'cancelled' ? 'x' : 'clock'}
        title={t(`checkout.${cause}.title`)}
        message={t(`checkout.${cause}.message`)}
      />
    </ScreenBody>
  );
}

function ViewShipmentButton(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation<ScreenProps<'Checkout'>['navigation']>();
  const { parcelId } = useRoute<ScreenProps<'Checkout'>['route']>().params;
  return (
    <Button
      label={t('checkout.viewShipment')}
      onPress={() => navigation.popTo('Shipment', { parcelId })}
    />
  );
}
