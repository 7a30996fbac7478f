import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getShipmentOptions } from '@api/@tanstack/react-query.gen';
import { EdgeToEdgeScreen } from '@/components/EdgeToEdgeScreen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { isAwaitingHandover } from '@/domain/handover-progress';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { useArrival } from './arrival/useArrival';
import { OffersView } from './offers/OffersView';
import { ProgressView } from './progress/ProgressView';
import { ShipmentMenu } from './ShipmentMenu';

export function ShipmentScreen({ route }: ScreenProps<'Shipment'>): ReactNode {
  const t = useTranslation();
  const query = useQuery(getShipmentOptions({ path: { parcelId: route.params.parcelId } }));
  const needsCodes = query.data !== undefined && isAwaitingHandover(query.data);
  const arrival = useArrival(route.params.parcelId, needsCodes);
  const { page } = useTheme();
  if (query.data && arrival) {
    return (
      <EdgeToEdgeScreen backgroundColor={page}>
        <ProgressView shipment={query.data} arrival={arrival} onRefresh={query.refetch} />
      </EdgeToEdgeScreen>
    );
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shipment.title')}
          subtitle={query.data?.reference}
          action={query.data && <ShipmentMenu shipment={query.data} />}
        />
      }
      offlineHint={t(needsCodes ? 'shipment.offlineCodes' : 'common.offline.cached')}
    >
      <QueryView query={query}>
        {(shipment) =>
          shipment.status === 'published' ? (
            <OffersView shipment={shipment} onRefresh={query.refetch} />
          ) : (
            <ProgressView shipment={shipment} onRefresh={query.refetch} />
          )
        }
      </QueryView>
    </Screen>
  );
}
