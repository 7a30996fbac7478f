import type { ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { Checkout } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { QuoteCard } from '@/components/payment/QuoteCard';
import { ReservationNotice } from '@/components/payment/ReservationNotice';
import { ScreenBody } from '@/components/ScreenBody';
import { Row } from '@/components/Stack';
import { getLastFreeMinute } from '@/domain/free-cancellation';
import { formatCardName } from '@/domain/saved-card';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useHasPassed } from '@/hooks/useRemainingSeconds';
import { useScheduleFormatters } from '@/hooks/useScheduleFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { CardFields } from './CardFields';
import { SavedCardOptions } from './SavedCardOptions';
import type { Payment } from './usePayment';
import type { PaymentMethod } from './usePaymentMethod';

/** Below this height, in points of unscaled text, the saved cards start under the footer. */
const MIN_HEIGHT_WITH_CARDS = 700;

interface PaymentFormViewProps {
  checkout: Checkout;
  method: PaymentMethod;
  payment: Payment;
}

export function PaymentFormView({ checkout, method, payment }: PaymentFormViewProps): ReactNode {
  const t = useTranslation();
  const { formatExactEuros } = useFormatters();
  const { formatAppointment, formatDelivery } = useScheduleFormatters();
  const { height, fontScale } = useWindowDimensions();
  const { selectedCard, form, saveCard } = method;
  const status = payment.result?.status;
  const problem = status === 'declined' || status === 'failed' ? status : payment.tokenFailure;
  const pickupText = `${getUserName(checkout.driver, t)} · ${formatAppointment(checkout.pickupDate, checkout.pickupSlot)}`;

  const submitCard = form.handleSubmit((card) => {
    Keyboard.dismiss();
    payment.payWithNewCard(card, saveCard);
  });

  return (
    <ScreenBody
      footer={
        <>
          {problem && (
            <Notice
              tone="error"
              icon="alert-circle"
              title={t(`checkout.${problem}.title`)}
              message={t(`checkout.${problem}.message`)}
            />
          )}
          {selectedCard && height / fontScale < MIN_HEIGHT_WITH_CARDS && (
            <AppText variant="small" color="muted" align="center">
              {t('checkout.cards.selected', { name: formatCardName(selectedCard) })}
            </AppText>
          )}
          <Button
            icon="lock"
            label={t('checkout.pay', { total: formatExactEuros(checkout.quote.totalCents) })}
            isBusy={payment.isBusy}
            onPress={selectedCard ? () => payment.payWithSavedCard(selectedCard.id) : submitCard}
          />
        </>
      }
    >
      <ReservationNotice deadline={checkout.paymentDeadlineAt} />
      <QuoteCard
        parcel={checkout.parcel}
        quote={checkout.quote}
        detail={[pickupText, formatDelivery(checkout)].filter(Boolean).join('\n')}
      />
      <SavedCardOptions method={method} />
      <PaymentTerms checkout={checkout} />
      {!selectedCard && <CardFields method={method} />}
    </ScreenBody>
  );
}

function PaymentTerms({
  checkout: { driver, freeCancellationEndsAt },
}: {
  checkout: Checkout;
}): ReactNode {
  const t = useTranslation();
  const { formatDateTime } = useFormatters();
  const openLegalPage = useOpenLegalPage();
  const isCancellationFree = !useHasPassed(freeCancellationEndsAt);
  const escrowText = t('checkout.terms.escrow', {
    name: getUserName(driver, t),
  });
  const cancellationText = isCancellationFree
    ? t('checkout.terms.freeCancellation', {
        deadline: formatDateTime(getLastFreeMinute(freeCancellationEndsAt)),
      })
    : t('checkout.terms.lateCancellation');
  return (
    <Row gap="md" align="flex-start">
      <Icon name="shield" color="accent" />
      <AppText grow variant="small" color="muted">
        {`${escrowText} ${cancellationText} `}
        <AppText role="link" variant="label" color="accent" onPress={() => openLegalPage('cover')}>
          {t('checkout.terms.cover')}
        </AppText>
      </AppText>
    </Row>
  );
}
