import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { payForParcel } from '@api/sdk.gen';
import type { Checkout, PaymentForm, PaymentResult } from '@api/types.gen';
import { isOutcomeUnknown } from '@shared/unanswered-writes';
import { describeError, getErrorBody } from '@/api/errors';
import { type CardDetails, createCardToken, findTokenFailure } from '@/api/payment-tokens';
import { openProviderPage, PROVIDER_RETURN_URL } from '@/api/provider-page';
import type { Change } from '@/api/resource-queries';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';

const CHECK_INTERVAL_MS = 2000;
const UNKNOWN_RESULT: PaymentResult = { status: 'failed', reason: 'outcome_unknown' };
const REFUSAL_CODES = ['conflict', 'card_expired', 'not_found'];

export interface Payment {
  /** The latest attempt's result, until the sender abandons it or starts another. */
  result: PaymentResult | undefined;
  /** Why the typed card got no token. No payment was attempted. */
  tokenFailure: ReturnType<typeof findTokenFailure>;
  /** The attempt waits for the bank or the gateway. */
  isOpen: boolean;
  isBusy: boolean;
  payWithNewCard: (card: CardDetails, saveCard: boolean) => void;
  payWithSavedCard: (savedCardId: string) => void;
  openBankPage: (actionUrl: string) => void;
  abandonAttempt: () => void;
}

/** Follows a payment from the card, through 3-D Secure and timeouts, to its outcome. */
export function usePayment({
  parcel,
  quote,
  paymentTokenUrl,
  isPaymentPending,
}: Checkout): Payment {
  const t = useTranslation();
  const showToast = useToast();
  const [result, setResult] = useState(isPaymentPending ? UNKNOWN_RESULT : undefined);
  // Replaced only by an answer, so that a double tap is one attempt.
  const [clientId, setClientId] = useState(randomUUID);
  const changes: Change[] = [{ resource: 'parcel', id: parcel.id }, 'card'];

  function showError(error: Error): void {
    const isCardRemoved = getErrorBody(error)?.code === 'not_found';
    const title = isCardRemoved ? t('checkout.cards.noLongerSaved') : describeError(error, t);
    showToast({ tone: 'error', title });
  }

  async function requestResult(body: PaymentForm): Promise<PaymentResult> {
    return (await payForParcel({ path: { parcelId: parcel.id }, body })).data;
  }

  const bankPageMutation = useApiMutation({ changes: [], mutationFn: openProviderPage });

  const payMutation = useApiMutation({
    changes,
    mutationFn: requestResult,
    onSuccess: (firstResult) => {
      setResult(firstResult);
      setClientId(randomUUID());
      if (firstResult.actionUrl) {
        bankPageMutation.mutate(firstResult.actionUrl);
      }
    },
    onError: (error) => (isOutcomeUnknown(error) ? setResult(UNKNOWN_RESULT) : showError(error)),
  });

  function startAttempt(card: Pick<PaymentForm, 'cardToken' | 'saveCard' | 'savedCardId'>): void {
    payMutation.mutate({ ...card, clientId, expectedTotalCents: quote.totalCents });
  }

  const tokenMutation = useApiMutation({
    changes: [],
    retry: false,
    mutationFn: ({ card }: { card: CardDetails; saveCard: boolean }) =>
      createCardToken(paymentTokenUrl, { ...card, returnUrl: PROVIDER_RETURN_URL }),
    onSuccess: ({ token }, { saveCard }) => startAttempt({ cardToken: token, saveCard }),
    onError: (error) => {
      if (!findTokenFailure(error)) {
        showError(error);
      }
    },
  });

  const {
    mutate: checkOutcome,
    reset: ignoreCheck,
    isPending: isCheckRunning,
  } = useApiMutation({
    changes,
    retry: false,
    mutationFn: requestResult,
    onError: (error) => {
      // The attempt had never arrived, and is refused now. After any other error, polling continues.
      if (REFUSAL_CODES.includes(getErrorBody(error)?.code ?? '')) {
        setResult(undefined);
        showError(error);
      }
    },
  });
  const isOpen = result?.reason === 'outcome_unknown' || result?.reason === 'action_required';
  const attempt = payMutation.variables;
  useEffect(() => {
    if (!isOpen || isCheckRunning) {
      return;
    }
    const timer = setInterval(
      () => checkOutcome(attempt ?? {}, { onSuccess: (nextResult) => setResult(nextResult) }),
      CHECK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isOpen, isCheckRunning, checkOutcome, attempt]);

  function abandonAttempt(): void {
    ignoreCheck();
    tokenMutation.reset();
    setResult(undefined);
  }

  return {
    result: result ?? (payMutation.isChecking ? UNKNOWN_RESULT : undefined),
    tokenFailure: findTokenFailure(tokenMutation.error),
    isOpen: isOpen || payMutation.isPending,
    isBusy: tokenMutation.isPending || payMutation.isPending || bankPageMutation.isPending,
    payWithNewCard: (card, saveCard) => {
      abandonAttempt();
      tokenMutation.mutate({ card, saveCard });
    },
    payWithSavedCard: (savedCardId) => {
      abandonAttempt();
      startAttempt({ savedCardId });
    },
    openBankPage: bankPageMutation.mutate,
    abandonAttempt,
  };
}
