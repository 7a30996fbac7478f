import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getShipmentOptions } from '@api/@tanstack/react-query.gen';
import type { Checkout } from '@api/types.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { createCardSchema, EMPTY_CARD_VALUES } from './card-form';
import { BookedView, CheckoutEndedView } from './CheckoutResultViews';
import { PaymentFormView } from './PaymentFormView';
import { BankConfirmationView, CheckingView } from './PaymentPendingViews';
import { usePayment } from './usePayment';

/** Chooses the step. It owns the form, so the typed card is kept during a visit to the bank's page. */
export function PaymentFlow({
  checkout,
  isExpired,
}: {
  checkout: Checkout;
  isExpired: boolean;
}): ReactNode {
  const t = useTranslation();
  const form = useForm({
    resolver: zodResolver(createCardSchema(t)),
    defaultValues: EMPTY_CARD_VALUES,
    mode: 'onTouched',
  });
  const payment = usePayment(checkout);
  const { result } = payment;
  // The shipment reveals a booking whose response was lost, or that a retry on the server made.
  const { data: shipment } = useQuery(
    getShipmentOptions({ path: { parcelId: checkout.parcel.id } }),
  );

  if (shipment?.status === 'cancelled') {
    return <CheckoutEndedView cause="cancelled" />;
  }
  if (result?.status === 'authorized' || shipment?.booking) {
    return <BookedView checkout={checkout} />;
  }
  if (isExpired) {
    return <CheckoutEndedView cause="expired" />;
  }
  if (result?.reason === 'outcome_unknown') {
    return <CheckingView />;
  }
  if (result?.actionUrl) {
    return (
      <BankConfirmationView
        payment={payment}
        actionUrl={result.actionUrl}
        totalCents={checkout.quote.totalCents}
      />
    );
  }
  return <PaymentFormView checkout={checkout} form={form} payment={payment} />;
}
