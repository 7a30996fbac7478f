import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listAgentUsersOptions } from '@api/@tanstack/react-query.gen';
import { AUDIT_ACTION_LABELS, AuditTable } from '@/components/audit/AuditTable';
import { PageHeader } from '@/components/layout/PageHeader';
import { FilterBar, SelectFilter } from '@/components/table/Filters';
import { Card } from '@/components/ui/Card';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { formatUserName } from '@/lib/format';

const ACTION_FILTER = { name: 'action', label: 'Action', options: AUDIT_ACTION_LABELS };

export function AuditLogPage(): ReactNode {
  const { getFilter } = useUrlFilters();
  const agentsQuery = useQuery(listAgentUsersOptions({ query: { group: 'agents', limit: 100 } }));
  const agents = agentsQuery.data?.items ?? [];
  const agentFilter = {
    name: 'agent',
    label: 'Agent',
    options: Object.fromEntries(agents.map((agent) => [agent.id, formatUserName(agent)])),
  };

  return (
    <>
      <PageHeader
        title="Audit log"
        description="Who did what and why, newest first. Times are Paris time."
      />
      <Card isFullBleed>
        <FilterBar>
          <SelectFilter filter={ACTION_FILTER} defaultLabel="Any action" />
          <SelectFilter filter={agentFilter} defaultLabel="Any agent" />
        </FilterBar>
        <AuditTable
          filters={{ action: getFilter(ACTION_FILTER), agentId: getFilter(agentFilter) }}
        />
      </Card>
    </>
  );
}
