import type { ReactNode } from 'react';

import type { Checkout } from '@api/types.gen';
import { Button } from '@/components/Button';
import { ReservationNotice } from '@/components/payment/ReservationNotice';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import { Spinner } from '@/components/Spinner';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { Payment } from './usePayment';

interface BankConfirmationViewProps {
  payment: Payment;
  actionUrl: string;
  checkout: Checkout;
}

export function BankConfirmationView({
  payment,
  actionUrl,
  checkout,
}: BankConfirmationViewProps): ReactNode {
  const t = useTranslation();
  const { formatExactEuros } = useFormatters();
  return (
    <ScreenBody
      footer={
        <>
          <Button
            icon="external-link"
            label={t('checkout.bank.open')}
            isBusy={payment.isBusy}
            onPress={() => payment.openBankPage(actionUrl)}
          />
          <Button
            variant="text"
            label={t('checkout.bank.changeCard')}
            disabled={payment.isBusy}
            onPress={payment.abandonAttempt}
          />
        </>
      }
    >
      <ReservationNotice deadline={checkout.paymentDeadlineAt} />
      <ResultView
        tone="warning"
        illustration="paid"
        title={t('checkout.bank.title')}
        message={t('checkout.bank.message', { total: formatExactEuros(checkout.quote.totalCents) })}
      />
    </ScreenBody>
  );
}

export function CheckingView(): ReactNode {
  const t = useTranslation();
  return (
    <ScreenBody>
      <ResultView
        tone="warning"
        illustration="card"
        title={t('checkout.checking.title')}
        message={t('checkout.checking.message')}
      >
        <Spinner size="large" label={t('checkout.checking.title')} />
      </ResultView>
    </ScreenBody>
  );
}
