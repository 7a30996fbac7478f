import { openAuthSessionAsync } from 'expo-web-browser';
import { useEffect, useState } from 'react';

import { payForParcel } from '@api/sdk.gen';
import type { Checkout, PaymentResult } from '@api/types.gen';
import { resolveApiUrl } from '@/api/http';
import { type CardDetails, createCardToken } from '@/api/payment-tokens';
import { URL_PREFIX } from '@/constants/linking';
import { useApiMutation } from '@/hooks/useApiMutation';

const CHECK_INTERVAL_MS = 3000;
/** Matches no screen: the redirect only closes the bank's page. */
const RETURN_URL = `${URL_PREFIX}payment-return`;
const UNKNOWN_RESULT: PaymentResult = { status: 'failed', reason: 'outcome_unknown' };

export interface Payment {
  /** The latest attempt's result, until the sender abandons it. */
  result: PaymentResult | undefined;
  isBusy: boolean;
  payWithCard: (card: CardDetails) => void;
  openBankPage: (actionUrl: string) => void;
  abandonAttempt: () => void;
}

/** Follows a payment from the card's token, through 3-D Secure and timeouts, to its outcome. */
export function usePayment({ parcel, paymentTokenUrl, isPaymentPending }: Checkout): Payment {
  const [result, setResult] = useState(isPaymentPending ? UNKNOWN_RESULT : undefined);

  /** Without `cardToken`, asks for the outcome of the latest attempt. */
  async function requestResult(cardToken?: string): Promise<PaymentResult> {
    const { data } = await payForParcel({ path: { parcelId: parcel.id }, body: { cardToken } });
    setResult(data);
    return data;
  }

  const bankConfirmationMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }],
    mutationFn: async (actionUrl: string) => {
      // An ephemeral session spares iOS users a prompt about "signing in" to the bank's domain.
      await openAuthSessionAsync(resolveApiUrl(actionUrl), RETURN_URL, {
        preferEphemeralSession: true,
      });
      return requestResult();
    },
  });

  const payMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }],
    mutationFn: async (card: CardDetails) => {
      const { token } = await createCardToken(paymentTokenUrl, { ...card, returnUrl: RETURN_URL });
      return requestResult(token);
    },
    onSuccess: ({ actionUrl }) => {
      if (actionUrl) {
        bankConfirmationMutation.mutate(actionUrl);
      }
    },
  });

  const { mutate: checkOutcome, isPending: isChecking } = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }],
    mutationFn: () => requestResult(),
    // The outcome stays unknown, so the next check follows.
    onError: () => undefined,
  });
  const isCheckNeeded = result?.reason === 'outcome_unknown' && !isChecking;
  useEffect(() => {
    if (!isCheckNeeded) {
      return;
    }
    const timer = setInterval(() => checkOutcome(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isCheckNeeded, checkOutcome]);

  return {
    result,
    isBusy: payMutation.isPending || bankConfirmationMutation.isPending,
    payWithCard: payMutation.mutate,
    openBankPage: bankConfirmationMutation.mutate,
    abandonAttempt: () => setResult(undefined),
  };
}
