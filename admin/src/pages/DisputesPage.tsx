import type { ReactNode } from 'react';

import { DisputesTable } from '@/components/disputes/DisputesTable';
import { PageHeader } from '@/components/layout/PageHeader';
import { FilterBar, SearchFilter, SegmentedFilter, SelectFilter } from '@/components/table/Filters';
import { Card } from '@/components/ui/Card';
import { ORDER_FILTER, useUrlFilters } from '@/hooks/useUrlFilters';

const STATUS_FILTER = {
  name: 'status',
  label: 'Status',
  options: { settled: 'Settled', all: 'All' },
};

export function DisputesPage(): ReactNode {
  const { searchText, getFilter } = useUrlFilters();
  const status = getFilter(STATUS_FILTER) ?? 'open';
  return (
    <>
      <PageHeader
        title="Disputes"
        description="Deliveries whose payment is held until an agent decides."
        actions={<SegmentedFilter filter={STATUS_FILTER} defaultLabel="Open" />}
      />
      <Card isFullBleed>
        <FilterBar>
          <SearchFilter placeholder="Parcel, name or e-mail" />
          <SelectFilter filter={ORDER_FILTER} defaultLabel="Oldest first" />
        </FilterBar>
        <DisputesTable
          filters={{
            q: searchText,
            status: status === 'all' ? undefined : status,
            order: getFilter(ORDER_FILTER),
          }}
        />
      </Card>
    </>
  );
}
