import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listShipmentsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ShipmentCard } from './ShipmentCard';

export function ShipmentSearchResults({ searchText }: { searchText: string }): ReactNode {
  const t = useTranslation();
  const options = {
    ...listShipmentsInfiniteOptions({ query: { q: searchText } }),
    ...UNCACHED_QUERY,
    placeholderData: keepPreviousData,
  };
  const { query, items } = usePagedQuery(options);
  return (
    <PagedList
      query={query}
      // Offline, the previous results would answer another search.
      items={query.isPaused && query.isPlaceholderData ? undefined : items}
      getItemKey={(shipment) => shipment.id}
      renderItem={(shipment) => <ShipmentCard shipment={shipment} showsReference />}
      emptyState={
        <EmptyState
          illustration="search"
          title={t('shipments.search.noResult')}
          message={t('shipments.search.noResultHint')}
        />
      }
    />
  );
}
