import { Users } from 'lucide-react';
import type { ReactNode } from 'react';

import { listAgentUsersOptions } from '@api/@tanstack/react-query.gen';
import type { AgentUserSummary, ListAgentUsersData } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { usePageQuery } from '@/hooks/usePageQuery';
import { formatDate, formatUserName } from '@/lib/format';
import { type Column, RowLink } from '../table/DataTable';
import { PagedTable } from '../table/PagedTable';
import { Avatar } from './Avatar';
import { UserBadges } from './UserBadges';

const COLUMNS: Column<AgentUserSummary>[] = [
  {
    header: 'User',
    className: 'w-1/3',
    renderCell: (user) => (
      <RowLink
        to={`/users/${user.id}`}
        title={formatUserName(user)}
        subtitle={user.email}
        image={<Avatar user={user} />}
      />
    ),
  },
  { header: 'Account', renderCell: (user) => <UserBadges user={user} /> },
  {
    header: 'Phone',
    className: 'tabular-nums',
    renderCell: (user) => user.phone && formatPhone(user.phone),
  },
  {
    header: 'Shipments',
    className: 'text-right tabular-nums',
    renderCell: (user) => user.shipmentCount,
  },
  {
    header: 'Deliveries',
    className: 'text-right tabular-nums',
    renderCell: (user) => user.deliveryCount,
  },
  {
    header: 'Joined',
    className: 'text-right whitespace-nowrap',
    renderCell: (user) => formatDate(user.createdAt),
  },
];

export function UsersTable({ filters }: { filters: ListAgentUsersData['query'] }): ReactNode {
  const query = usePageQuery((cursor) => listAgentUsersOptions({ query: { ...filters, cursor } }));
  return (
    <PagedTable
      label="Users"
      query={query}
      columns={COLUMNS}
      getRowKey={(user) => user.id}
      emptyState={{
        icon: Users,
        title: 'No users here',
        message: 'Nobody is in this group. Choose another one.',
      }}
    />
  );
}
