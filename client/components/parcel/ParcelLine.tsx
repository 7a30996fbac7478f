import type { PropsWithChildren, ReactNode } from 'react';

import type { ParcelSummary } from '@api/types.gen';
import { formatRoute } from '@/lib/formatters';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { ParcelThumbnail } from './ParcelThumbnail';

interface ParcelLineProps extends PropsWithChildren {
  parcel: Pick<ParcelSummary, 'photoId' | 'preset' | 'title' | 'pickupTown' | 'dropTown'>;
  /** Defaults to the two towns. */
  detail?: string;
}

/** Names the parcel that a screen is about. `children` go at the end of the line. */
export function ParcelLine({ parcel, detail, children }: ParcelLineProps): ReactNode {
  return (
    <Row gap="md">
      <ParcelThumbnail photoId={parcel.photoId} preset={parcel.preset} size={52} />
      <Column grow>
        <AppText variant="subheading" numberOfLines={2}>
          {parcel.title}
        </AppText>
        <AppText variant="small" color="muted">
          {detail ?? formatRoute(parcel.pickupTown, parcel.dropTown)}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
