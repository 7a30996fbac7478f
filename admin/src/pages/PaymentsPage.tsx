import type { ReactNode } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { RefusedOperationsTable } from '@/components/payments/RefusedOperationsTable';
import { SegmentedFilter } from '@/components/table/Filters';
import { Card } from '@/components/ui/Card';
import { useUrlFilters } from '@/hooks/useUrlFilters';

const KIND_FILTER = {
  name: 'kind',
  label: 'Operation',
  options: { capture: 'Captures', refund: 'Refunds', payout: 'Payouts' },
};

export function PaymentsPage(): ReactNode {
  const { getFilter } = useUrlFilters();
  return (
    <>
      <PageHeader
        title="Refused payments"
        description="Money that the payment provider would not move."
        actions={<SegmentedFilter filter={KIND_FILTER} defaultLabel="All" />}
      />
      <Card isFullBleed>
        <RefusedOperationsTable filters={{ kind: getFilter(KIND_FILTER) }} />
      </Card>
    </>
  );
}
