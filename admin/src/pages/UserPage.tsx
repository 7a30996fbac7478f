import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { getAgentUserOptions } from '@api/@tanstack/react-query.gen';
import { AuditTable } from '@/components/audit/AuditTable';
import { DisputesTable } from '@/components/disputes/DisputesTable';
import { DetailLayout, DetailSkeleton } from '@/components/layout/DetailLayout';
import { PageHeader } from '@/components/layout/PageHeader';
import { ParcelsTable } from '@/components/parcels/ParcelsTable';
import { RefusedOperationsTable } from '@/components/payments/RefusedOperationsTable';
import { TicketsTable } from '@/components/tickets/TicketsTable';
import { OwnCaseNotice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { TabsCard } from '@/components/ui/TabsCard';
import { AccountCards } from '@/components/users/AccountCards';
import { SuspensionAction } from '@/components/users/SuspensionAction';
import { UserBadges } from '@/components/users/UserBadges';
import { WriteToUserAction } from '@/components/users/WriteToUserAction';
import { formatUserName } from '@/lib/format';

export function UserPage(): ReactNode {
  const { userId = '' } = useParams();
  const query = useQuery(getAgentUserOptions({ path: { userId } }));
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {(user) => (
        <>
          <PageHeader
            title={formatUserName(user)}
            breadcrumb={{
              listPath: '/users',
              listLabel: 'Users',
              itemLabel: user.email ?? formatUserName(user),
            }}
            badges={<UserBadges user={user} />}
            actions={
              !user.isCallerParty &&
              !user.isDeleted && (
                <>
                  <WriteToUserAction user={user} />
                  <SuspensionAction user={user} />
                </>
              )
            }
          />
          {user.isCallerParty && <OwnCaseNotice />}
          <DetailLayout aside={<AccountCards user={user} />}>
            <TabsCard
              tabs={[
                { id: 'parcels', label: 'Parcels', content: <ParcelsTable filters={{ userId }} /> },
                {
                  id: 'tickets',
                  label: 'Tickets',
                  content: <TicketsTable filters={{ userId, order: 'newest' }} />,
                },
                {
                  id: 'disputes',
                  label: 'Disputes',
                  content: <DisputesTable filters={{ userId, order: 'newest' }} />,
                },
                {
                  id: 'reports',
                  label: 'Reported',
                  content: <TicketsTable filters={{ reportedUserId: userId, order: 'newest' }} />,
                },
                {
                  id: 'payments',
                  label: 'Refused payments',
                  content: <RefusedOperationsTable filters={{ userId }} />,
                },
                {
                  id: 'audit',
                  label: 'Agent actions',
                  content: <AuditTable filters={{ userId }} />,
                },
              ]}
            />
          </DetailLayout>
        </>
      )}
    </QueryView>
  );
}
