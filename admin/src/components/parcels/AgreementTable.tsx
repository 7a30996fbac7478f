import { Handshake } from 'lucide-react';
import type { ReactNode } from 'react';

import type { AgentParcel, AgreementEvent } from '@api/types.gen';
import { EVENT_LABELS } from '@/constants/conversation-events';
import { formatCents, formatDateTime } from '@/lib/format';
import { formatAppointment } from '@/lib/format-schedule';
import { type Column, DataTable } from '../table/DataTable';
import { EmptyState } from '../ui/EmptyState';

/** How the two parties reached the booking's price and dates. */
export function AgreementTable({ parcel }: { parcel: AgentParcel }): ReactNode {
  if (!parcel.driver) {
    return (
      <EmptyState
        icon={Handshake}
        title="No booking"
        message="Once a driver is booked, their offers and both parties’ proposals are listed here."
      />
    );
  }
  return (
    <DataTable
      label="Agreement"
      columns={buildColumns(parcel.sender.id)}
      rows={parcel.agreementEvents}
      getRowKey={({ id }) => id}
    />
  );
}

function buildColumns(senderId: string): Column<AgreementEvent>[] {
  return [
    {
      header: 'Time',
      className: 'whitespace-nowrap',
      renderCell: ({ sentAt }) => formatDateTime(sentAt),
    },
    {
      header: 'Event',
      renderCell: ({ event, proposerId }) => (
        <>
          <p className="font-semibold">{event && EVENT_LABELS[event]}</p>
          {proposerId && (
            <p className="text-muted">
              Asked by the {proposerId === senderId ? 'sender' : 'driver'}
            </p>
          )}
        </>
      ),
    },
    {
      header: 'Pickup',
      className: 'whitespace-nowrap',
      renderCell: ({ schedule }) =>
        schedule && formatAppointment(schedule.pickupDate, schedule.pickupSlot),
    },
    {
      header: 'Delivery',
      className: 'whitespace-nowrap',
      renderCell: ({ schedule }) =>
        schedule?.deliveryDate && formatAppointment(schedule.deliveryDate, schedule.deliverySlot),
    },
    {
      header: 'Price',
      className: 'text-right whitespace-nowrap',
      renderCell: ({ priceCents }) => priceCents !== null && formatCents(priceCents),
    },
  ];
}
