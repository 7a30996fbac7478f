import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { getAgentTicketOptions } from '@api/@tanstack/react-query.gen';
import type { AgentTicket } from '@api/types.gen';
import { AuditTable } from '@/components/audit/AuditTable';
import { DisputeLink } from '@/components/disputes/DisputeLink';
import { DetailLayout, DetailSkeleton } from '@/components/layout/DetailLayout';
import { PageHeader } from '@/components/layout/PageHeader';
import { ParcelCard } from '@/components/parcels/ParcelCard';
import { AssignmentCard } from '@/components/tickets/AssignmentCard';
import { CloseTicketAction } from '@/components/tickets/CloseTicketAction';
import { ReportedChat } from '@/components/tickets/ReportedChat';
import { TicketsTable } from '@/components/tickets/TicketsTable';
import { TicketStatusBadge } from '@/components/tickets/TicketStatusBadge';
import { TicketThread } from '@/components/tickets/TicketThread';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { OwnCaseNotice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { type Tab, TabsCard } from '@/components/ui/TabsCard';
import { ContactDetails } from '@/components/users/ContactDetails';
import { UserSummary } from '@/components/users/UserSummary';
import { getTicketTitle } from '@/constants/tickets';

export function TicketPage(): ReactNode {
  const { ticketId = '' } = useParams();
  const query = useQuery(getAgentTicketOptions({ path: { ticketId } }));
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {(ticket) => (
        <>
          <PageHeader
            title={getTicketTitle(ticket)}
            breadcrumb={{
              listPath: '/tickets',
              listLabel: 'Tickets',
              itemLabel: `#${ticket.number}`,
            }}
            badges={<TicketStatusBadge ticket={ticket} />}
            actions={
              !ticket.isCallerParty &&
              ticket.status !== 'closed' && <CloseTicketAction ticket={ticket} />
            }
          />
          {ticket.isCallerParty && <OwnCaseNotice />}
          <DetailLayout aside={<TicketCards ticket={ticket} />}>
            <TabsCard
              tabs={[
                {
                  id: 'thread',
                  label: 'Thread',
                  content: (
                    <TicketThread
                      ticketId={ticketId}
                      user={ticket.user}
                      canReply={!ticket.isCallerParty}
                    />
                  ),
                },
                ...listChatTabs(ticket),
                {
                  id: 'tickets',
                  label: 'All their tickets',
                  content: <TicketsTable filters={{ userId: ticket.user.id, order: 'newest' }} />,
                },
                {
                  id: 'audit',
                  label: 'Agent actions',
                  content: <AuditTable filters={{ ticketId }} />,
                },
              ]}
            />
          </DetailLayout>
        </>
      )}
    </QueryView>
  );
}

function listChatTabs(ticket: AgentTicket): Tab[] {
  return ticket.reportedChat
    ? [{ id: 'chat', label: 'Reported chat', content: <ReportedChat ticket={ticket} /> }]
    : [];
}

function TicketCards({ ticket }: { ticket: AgentTicket }): ReactNode {
  const { user, reportedUser, parcel } = ticket;
  return (
    <>
      <AssignmentCard ticket={ticket} />
      <Card title="User">
        <UserSummary user={user} parcelRole={ticket.userRole} />
        <DetailList>
          <ContactDetails user={user} />
        </DetailList>
      </Card>
      {reportedUser && (
        <Card title="Reported user">
          <UserSummary user={reportedUser} />
        </Card>
      )}
      {parcel && (
        <ParcelCard parcel={parcel}>
          {ticket.kind === 'dispute' && <DisputeLink parcelId={parcel.id} />}
        </ParcelCard>
      )}
    </>
  );
}
