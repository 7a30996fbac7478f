import type { ReactNode } from 'react';

import type { ParcelDetail } from '@api/types.gen';
import { SIZES } from '@/constants/layout';
import { describeUnit } from '@/domain/parcel-load';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import { ParcelThumbnail } from './ParcelThumbnail';

/** The lines of a parcel. A single item has none, as the parcel's own fields describe it. */
export function ItemList({
  parcel,
}: {
  parcel: Pick<ParcelDetail, 'items' | 'itemCount'>;
}): ReactNode {
  const formatters = useFormatters();
  if (parcel.itemCount === 1) {
    return null;
  }
  return (
    <Column gap="sm">
      {parcel.items.map((item, index) => (
        <Row key={index} accessible gap="md">
          <ParcelThumbnail photoId={null} preset={item.preset} size={SIZES.touchTarget} />
          <Column grow>
            <AppText weight="medium">{item.name}</AppText>
            <AppText variant="small" color="muted">
              {describeUnit(item, formatters)}
            </AppText>
          </Column>
          <AppText variant="subheading" isTabular>{`× ${item.quantity}`}</AppText>
        </Row>
      ))}
    </Column>
  );
}
