import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getCheckoutOptions, listSavedCardsOptions } from '@api/@tanstack/react-query.gen';
import type { Checkout } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { getServerTime } from '@/api/server-time';
import { QueryFallback, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useTranslation } from '@/hooks/useTranslation';
import { CheckoutEndedView } from './CheckoutResultViews';
import { PaymentFlow } from './PaymentFlow';

const MIN_REFETCH_DELAY_MS = 3000;

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactNode {
  const t = useTranslation();
  const query = useQuery({
    ...getCheckoutOptions({ path: { parcelId: route.params.parcelId } }),
    ...UNCACHED_QUERY,
    // The phone's clock can be wrong, so the server is asked when the countdown ends.
    refetchInterval: ({ state }) =>
      state.data && !state.error ? getDelayToDeadline(state.data) : false,
  });
  const cardsQuery = useQuery({ ...listSavedCardsOptions(), ...UNCACHED_QUERY });
  const isExpired = getErrorBody(query.error)?.code === 'reservation_expired';
  return (
    <Screen
      header={<ScreenHeader title={t('checkout.title')} />}
      offlineHint={t('checkout.offlineHint')}
    >
      {isExpired && !query.data ? (
        <CheckoutEndedView cause="expired" />
      ) : (
        <QueryView query={query}>
          {(checkout) =>
            // If the saved cards fail to load, a card can still be typed.
            cardsQuery.isFetched ? (
              <PaymentFlow
                checkout={checkout}
                savedCards={cardsQuery.data?.items ?? []}
                isExpired={isExpired}
              />
            ) : (
              <ScreenBody>
                <QueryFallback query={cardsQuery} />
              </ScreenBody>
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

function getDelayToDeadline({ paymentDeadlineAt }: Checkout): number {
  return Math.max(Date.parse(paymentDeadlineAt) - getServerTime(), MIN_REFETCH_DELAY_MS);
}
