import type { ReactNode } from 'react';

import { PageHeader } from '@/components/layout/PageHeader';
import { FilterBar, SearchFilter, SegmentedFilter } from '@/components/table/Filters';
import { Card } from '@/components/ui/Card';
import { UsersTable } from '@/components/users/UsersTable';
import { useUrlFilters } from '@/hooks/useUrlFilters';

const GROUP_FILTER = {
  name: 'group',
  label: 'Group',
  options: { professionals: 'Professionals', agents: 'Agents', suspended: 'Suspended' },
};

export function UsersPage(): ReactNode {
  const { searchText, getFilter } = useUrlFilters();
  return (
    <>
      <PageHeader
        title="Users"
        description="Senders, drivers and agents, newest first."
        actions={<SegmentedFilter filter={GROUP_FILTER} defaultLabel="All" />}
      />
      <Card isFullBleed>
        <FilterBar>
          <SearchFilter placeholder="Name, e-mail, phone number or user ID" />
        </FilterBar>
        <UsersTable filters={{ q: searchText, group: getFilter(GROUP_FILTER) }} />
      </Card>
    </>
  );
}
