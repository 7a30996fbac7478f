import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import {
  getAgentDisputeOptions,
  listDisputeChatMessagesQueryKey,
} from '@api/@tanstack/react-query.gen';
import { listDisputeChatMessages } from '@api/sdk.gen';
import type { AgentDispute, DisputeParty } from '@api/types.gen';
import { DecisionCard } from '@/components/disputes/DecisionCard';
import { DisputeStatusBadge } from '@/components/disputes/DisputeStatusBadge';
import { Statement } from '@/components/disputes/Statement';
import { useUnreadRoles } from '@/components/disputes/useUnreadRoles';
import { DetailLayout, DetailSkeleton } from '@/components/layout/DetailLayout';
import { PageHeader } from '@/components/layout/PageHeader';
import { PartiesChat } from '@/components/messages/PartiesChat';
import { EvidenceCard } from '@/components/parcels/EvidenceCard';
import { HistoryTable } from '@/components/parcels/HistoryTable';
import { MoneyCard } from '@/components/parcels/MoneyCard';
import { ParcelCard } from '@/components/parcels/ParcelCard';
import { TicketThread } from '@/components/tickets/TicketThread';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { TabsCard } from '@/components/ui/TabsCard';
import { UserSummary } from '@/components/users/UserSummary';
import { DISPUTE_REASON_LABELS } from '@/constants/disputes';
import { formatCents, formatCount, formatUserName } from '@/lib/format';

export function DisputePage(): ReactNode {
  const { parcelId = '' } = useParams();
  const query = useQuery(getAgentDisputeOptions({ path: { parcelId } }));
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {(dispute) => <DisputeDetail dispute={dispute} />}
    </QueryView>
  );
}

function DisputeDetail({ dispute }: { dispute: AgentDispute }): ReactNode {
  const { parcel, sender, driver } = dispute;
  const unreadRoles = useUnreadRoles(dispute);
  const threadTabs = (['sender', 'driver'] as const).map((role) => ({
    id: role,
    label: `Thread with ${role}`,
    isUnread: unreadRoles.includes(role),
    content: <TicketThread ticketId={dispute[role].ticketId} user={dispute[role]} canReply />,
  }));
  return (
    <>
      <PageHeader
        title={DISPUTE_REASON_LABELS[dispute.reason]}
        breadcrumb={{ listPath: '/disputes', listLabel: 'Disputes', itemLabel: parcel.title }}
        badges={<DisputeStatusBadge dispute={dispute} />}
      />
      <DetailLayout
        aside={
          <>
            <DecisionCard dispute={dispute} />
            <MoneyCard money={dispute.money} />
            <ParcelCard parcel={parcel} />
          </>
        }
      >
        <div className="grid gap-4 md:grid-cols-2">
          <Card>
            <UserSummary user={sender} parcelRole="sender" note={describeEarlierDisputes(sender)} />
          </Card>
          <Card>
            <UserSummary user={driver} parcelRole="driver" note={describeEarlierDisputes(driver)} />
          </Card>
        </div>
        <EvidenceCard title="Evidence" photos={dispute.evidence}>
          <Statement text={dispute.description} caption={describeReport(dispute)} />
        </EvidenceCard>
        <TabsCard
          tabs={[
            { id: 'history', label: 'History', content: <HistoryTable events={dispute.history} /> },
            { id: 'chat', label: 'Their chat', content: <DisputeChat dispute={dispute} /> },
            // An agent who is a party must not read the other's thread, and has their own in the app.
            ...(dispute.isCallerParty ? [] : threadTabs),
          ]}
        />
      </DetailLayout>
    </>
  );
}

function DisputeChat({ dispute }: { dispute: AgentDispute }): ReactNode {
  const path = { parcelId: dispute.parcelId };
  return (
    <PartiesChat
      parties={dispute}
      queryKey={listDisputeChatMessagesQueryKey({ path })}
      fetchPage={(cursor) => listDisputeChatMessages({ path, query: { cursor } })}
    />
  );
}

function describeEarlierDisputes({ earlierDisputeCount }: DisputeParty): string {
  return earlierDisputeCount === 0
    ? 'no earlier dispute'
    : formatCount(earlierDisputeCount, 'earlier dispute');
}

function describeReport({ openerRole, sender, claimCents }: AgentDispute): string {
  const openerName = openerRole === 'sender' ? formatUserName(sender) : 'support';
  const claim = claimCents > 0 ? `${formatCents(claimCents)} claimed` : 'no cover claimed';
  return `Reported by ${openerName} · ${claim}`;
}
