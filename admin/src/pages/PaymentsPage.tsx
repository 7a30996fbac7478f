import type { ReactNode } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { ChargebacksTable } from '@/components/payments/ChargebacksTable';
import { RefusedOperationsTable } from '@/components/payments/RefusedOperationsTable';
import { FilterBar, SegmentedFilter } from '@/components/table/Filters';
import { TabsCard } from '@/components/ui/TabsCard';
import { useUrlFilters } from '@/hooks/useUrlFilters';

const KIND_FILTER = {
  name: 'kind',
  label: 'Operation',
  options: { capture: 'Captures', refund: 'Refunds', payout: 'Payouts' },
};

const STATUS_FILTER = { name: 'status', label: 'Status', options: { resolved: 'Decided' } };

export function PaymentsPage(): ReactNode {
  const { getFilter } = useUrlFilters();
  return (
    <>
      <PageHeader
        title="Payments"
        description="Payments that the provider refused, or that a bank took back."
      />
      <TabsCard
        tabs={[
          {
            id: 'refused',
            label: 'Refused payments',
            content: (
              <>
                <FilterBar>
                  <SegmentedFilter filter={KIND_FILTER} defaultLabel="All" />
                </FilterBar>
                <RefusedOperationsTable filters={{ kind: getFilter(KIND_FILTER) }} />
              </>
            ),
          },
          {
            id: 'chargebacks',
            label: 'Chargebacks',
            content: (
              <>
                <FilterBar>
                  <SegmentedFilter filter={STATUS_FILTER} defaultLabel="Open" />
                </FilterBar>
                <ChargebacksTable status={getFilter(STATUS_FILTER) ?? 'open'} />
              </>
            ),
          },
        ]}
      />
    </>
  );
}
