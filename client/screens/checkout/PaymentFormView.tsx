import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { Checkout } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { QuoteCard } from '@/components/payment/QuoteCard';
import { ReservationNotice } from '@/components/payment/ReservationNotice';
import { ScreenBody } from '@/components/ScreenBody';
import { Row } from '@/components/Stack';
import { useToast } from '@/contexts/ToastContext';
import { getLastFreeMinute } from '@/domain/free-cancellation';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useTranslation } from '@/hooks/useTranslation';
import type { CardForm } from './card-form';
import { CardFields } from './CardFields';
import type { Payment } from './usePayment';

interface PaymentFormViewProps {
  checkout: Checkout;
  form: CardForm;
  payment: Payment;
}

export function PaymentFormView({ checkout, form, payment }: PaymentFormViewProps): ReactNode {
  const t = useTranslation();
  const { formatDate, formatExactEuros } = useFormatters();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const status = payment.isBusy ? undefined : payment.result?.status;

  const submitCard = form.handleSubmit((card) => {
    Keyboard.dismiss();
    if (isOnline) {
      payment.payWithCard(card);
    } else {
      showToast({ tone: 'error', title: t('common.offline.title') });
    }
  });

  return (
    <ScreenBody
      footer={
        <>
          {(status === 'declined' || status === 'failed') && (
            <Notice
              tone="error"
              icon="alert-circle"
              title={t(`checkout.${status}.title`)}
              message={t(`checkout.${status}.message`)}
            />
          )}
          <Button
            icon="lock"
            label={t('checkout.pay', { total: formatExactEuros(checkout.quote.totalCents) })}
            isBusy={payment.isBusy}
            onPress={submitCard}
          />
        </>
      }
    >
      <ReservationNotice deadline={checkout.paymentDeadlineAt} />
      <QuoteCard
        parcel={checkout.parcel}
        quote={checkout.quote}
        detail={formatDate(checkout.pickupDate)}
      />
      <CardFields form={form} />
      <PaymentTerms checkout={checkout} />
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
  const isCancellationFree = useRemainingSeconds(freeCancellationEndsAt) > 0;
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
      <AppText grow variant="small" color="muted">{`${escrowText} ${cancellationText}`}</AppText>
    </Row>
  );
}
