import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getShipmentOptions } from '@api/@tanstack/react-query.gen';
import type { Checkout, SavedCard } from '@api/types.gen';
import { BookedView, CheckoutEndedView } from './CheckoutResultViews';
import { PaymentFormView } from './PaymentFormView';
import { BankConfirmationView, CheckingView } from './PaymentPendingViews';
import { usePayment } from './usePayment';
import { usePaymentMethod } from './usePaymentMethod';

interface PaymentFlowProps {
  checkout: Checkout;
  savedCards: SavedCard[];
  isExpired: boolean;
}

/** Chooses the step. It owns the form, so the typed card is kept during a visit to the bank's page. */
export function PaymentFlow({ checkout, savedCards, isExpired }: PaymentFlowProps): ReactNode {
  const method = usePaymentMethod(savedCards);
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
    // An approval just after the deadline still books, until the server has expired the offer.
    return <CheckoutEndedView cause={payment.isOpen ? 'expiredWhilePending' : 'expired'} />;
  }
  if (result?.reason === 'outcome_unknown') {
    return <CheckingView />;
  }
  if (result?.actionUrl) {
    return (
      <BankConfirmationView payment={payment} actionUrl={result.actionUrl} checkout={checkout} />
    );
  }
  return <PaymentFormView checkout={checkout} method={method} payment={payment} />;
}
