import type { PropsWithChildren, ReactNode } from 'react';

import type { Ticket } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { ParcelThumbnail } from '@/components/parcel/ParcelThumbnail';
import { Column, Row } from '@/components/Stack';
import { SIZES } from '@/constants/layout';
import { getTicketTitle } from '@/domain/ticket-texts';
import { useTranslation } from '@/hooks/useTranslation';
import { getTicketIcon } from './ticket-icons';

/** Names a ticket and its parcel. `children` go at the end of the line. */
export function TicketLine({ ticket, children }: PropsWithChildren<{ ticket: Ticket }>): ReactNode {
  const t = useTranslation();
  const { parcel } = ticket;
  const numberText = t('support.number', { number: ticket.number });
  return (
    <Row gap="md">
      {parcel ? (
        <ParcelThumbnail photoId={parcel.photoId} preset={parcel.preset} size={SIZES.touchTarget} />
      ) : (
        <IconDisc icon={getTicketIcon(ticket)} />
      )}
      <Column grow>
        <AppText variant="subheading" numberOfLines={2}>
          {getTicketTitle(ticket, t)}
        </AppText>
        <AppText variant="small" color="muted" numberOfLines={1}>
          {parcel ? `${numberText} · ${parcel.title}` : numberText}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
