import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { getAgentParcelOptions } from '@api/@tanstack/react-query.gen';
import type { AgentParcel } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { AuditTable } from '@/components/audit/AuditTable';
import { DisputeLink } from '@/components/disputes/DisputeLink';
import { DetailLayout, DetailSkeleton } from '@/components/layout/DetailLayout';
import { PageHeader } from '@/components/layout/PageHeader';
import { AgreementTable } from '@/components/parcels/AgreementTable';
import { EvidenceCard } from '@/components/parcels/EvidenceCard';
import { HistoryTable } from '@/components/parcels/HistoryTable';
import { ItemCard } from '@/components/parcels/ItemCard';
import { MoneyCard } from '@/components/parcels/MoneyCard';
import { ParcelActions } from '@/components/parcels/ParcelActions';
import { ParcelBadges } from '@/components/parcels/ParcelBadges';
import { RouteCard } from '@/components/parcels/RouteCard';
import { RefusedOperationsTable } from '@/components/payments/RefusedOperationsTable';
import { TicketsTable } from '@/components/tickets/TicketsTable';
import { Card } from '@/components/ui/Card';
import { Notice, OwnCaseNotice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { TabsCard } from '@/components/ui/TabsCard';
import { UserSummary } from '@/components/users/UserSummary';
import { formatRoute } from '@/lib/format';

export function ParcelPage(): ReactNode {
  const { parcelId = '' } = useParams();
  const query = useQuery(getAgentParcelOptions({ path: { parcelId } }));
  return (
    <QueryView query={query} skeleton={<DetailSkeleton />}>
      {(parcel) => <ParcelDetail parcel={parcel} />}
    </QueryView>
  );
}

function ParcelDetail({ parcel }: { parcel: AgentParcel }): ReactNode {
  const { id: parcelId, sender, driver, nextHandover } = parcel;
  const hasDispute = parcel.history.some(({ status }) => status === 'disputed');
  return (
    <>
      <PageHeader
        title={parcel.title}
        breadcrumb={{ listPath: '/parcels', listLabel: 'Parcels', itemLabel: formatRoute(parcel) }}
        badges={<ParcelBadges status={parcel.status} isOverdue={parcel.isOverdue} />}
        actions={
          hasDispute ? <DisputeLink parcelId={parcelId} /> : <ParcelActions parcel={parcel} />
        }
      />
      {parcel.isCallerParty && <OwnCaseNotice />}
      {nextHandover?.isLocked && (
        <Notice tone="warning">
          The {nextHandover.action} code is locked after {nextHandover.wrongEntryCount} wrong
          entries.
        </Notice>
      )}
      <DetailLayout
        aside={
          <>
            <ItemCard parcel={parcel} />
            <MoneyCard money={parcel.money} />
          </>
        }
      >
        <div className="grid auto-cols-fr gap-4 md:grid-flow-col">
          <Card>
            <UserSummary
              user={sender}
              parcelRole="sender"
              note={sender.phone && formatPhone(sender.phone)}
            />
          </Card>
          {driver && (
            <Card>
              <UserSummary
                user={driver}
                parcelRole="driver"
                note={driver.phone && formatPhone(driver.phone)}
              />
            </Card>
          )}
        </div>
        <RouteCard parcel={parcel} />
        <EvidenceCard title="Photos" photos={parcel.evidence} />
        <TabsCard
          tabs={[
            { id: 'history', label: 'History', content: <HistoryTable events={parcel.history} /> },
            { id: 'agreement', label: 'Agreement', content: <AgreementTable parcel={parcel} /> },
            {
              id: 'tickets',
              label: 'Tickets',
              content: <TicketsTable filters={{ parcelId, order: 'newest' }} />,
            },
            {
              id: 'payments',
              label: 'Refused payments',
              content: <RefusedOperationsTable filters={{ parcelId }} />,
            },
            { id: 'audit', label: 'Agent actions', content: <AuditTable filters={{ parcelId }} /> },
          ]}
        />
      </DetailLayout>
    </>
  );
}
