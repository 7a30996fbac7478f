import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  listDeliveriesInfiniteOptions,
  listDeliveryDaysOptions,
} from '@api/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { GroupHeading } from '@/components/Headings';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Column } from '@/components/Stack';
import { useSession } from '@/contexts/SessionContext';
import { useActiveDeliveries } from '@/hooks/useActiveDeliveries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useQueueItems } from '@/offline/useQueueItems';
import { InvitationList } from '../invitations/InvitationList';
import { useInvitations } from '../invitations/useInvitations';
import { FindParcelButton } from '../search/FindParcelButton';
import { type DeliveryRow, listDeliveryRows } from './delivery-rows';
import { DeliveryCard } from './DeliveryCard';
import { DeliveryDayCard } from './DeliveryDayCard';

export function DeliveriesView(): ReactNode {
  const t = useTranslation();
  const entries = useQueueItems(useSession().handoverQueue);
  const daysQuery = useQuery(listDeliveryDaysOptions());
  const { deliveries: activeDeliveries, query: activeQuery } = useActiveDeliveries();
  const { query: finishedQuery, items: finishedDeliveries = [] } = usePagedQuery(
    listDeliveriesInfiniteOptions({ query: { stage: 'finished' } }),
  );
  const invitationsQuery = useInvitations();
  const rows = listDeliveryRows(
    [...(activeDeliveries ?? []), ...finishedDeliveries],
    daysQuery.data?.items ?? [],
    entries,
    invitationsQuery.data?.items ?? [],
  );
  const isLoaded = activeDeliveries !== undefined && (rows.length > 0 || !finishedQuery.isLoading);

  return (
    <PagedList
      query={{
        error: activeQuery.error,
        fetchStatus: activeQuery.fetchStatus,
        hasNextPage: finishedQuery.hasNextPage,
        isFetchingNextPage: finishedQuery.isFetchingNextPage,
        fetchNextPage: finishedQuery.fetchNextPage,
        refetch: () =>
          Promise.all([
            daysQuery.refetch(),
            activeQuery.refetch(),
            finishedQuery.refetch(),
            invitationsQuery.refetch(),
          ]),
      }}
      items={isLoaded ? rows : undefined}
      getItemKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={(row) => <DeliveryListRow row={row} />}
      header={
        daysQuery.data?.isTruncated && (
          <Notice icon="info" message={t('deliveries.day.truncated')} />
        )
      }
      emptyState={
        <EmptyState
          illustration="deliveries"
          title={t('deliveries.empty.title')}
          message={t('deliveries.empty.message')}
        >
          <FindParcelButton />
        </EmptyState>
      }
    />
  );
}

function DeliveryListRow({ row }: { row: DeliveryRow }): ReactNode {
  const t = useTranslation();
  switch (row.type) {
    case 'day':
      return <DeliveryDayCard day={row.day} warnings={row.warnings} />;
    case 'invitations':
      return (
        <Column gap="md">
          <InvitationList invitations={row.invitations} />
        </Column>
      );
    case 'delivery':
      return <DeliveryCard delivery={row.delivery} step={row.step} />;
    case 'heading':
      return <GroupHeading title={t(`deliveries.groups.${row.group}`, { total: row.count })} />;
  }
}
