import type { ReactNode } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { ParcelsTable } from '@/components/parcels/ParcelsTable';
import { FilterBar, SearchFilter, SelectFilter } from '@/components/table/Filters';
import { Card } from '@/components/ui/Card';
import { PARCEL_STATUS_LABELS } from '@/constants/parcels';
import { useUrlFilters } from '@/hooks/useUrlFilters';

// Drafts are private to their sender.
const { draft: _draft, ...LISTED_STATUS_LABELS } = PARCEL_STATUS_LABELS;

const STATUS_FILTER = {
  name: 'status',
  label: 'Status',
  options: { overdue: 'Overdue', ...LISTED_STATUS_LABELS },
};

export function ParcelsPage(): ReactNode {
  const { searchText, getFilter } = useUrlFilters();
  return (
    <>
      <PageHeader title="Parcels" description="Every listing and delivery, newest first." />
      <Card isFullBleed>
        <FilterBar>
          <SearchFilter placeholder="Reference, title, name or e-mail" />
          <SelectFilter filter={STATUS_FILTER} defaultLabel="Any status" />
        </FilterBar>
        <ParcelsTable filters={{ q: searchText, status: getFilter(STATUS_FILTER) }} />
      </Card>
    </>
  );
}
