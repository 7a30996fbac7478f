import type { ReactNode } from 'react';

import type { ParcelDetail } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { FactRow } from '@/components/FactRow';
import { Notice } from '@/components/Notice';
import { ItemList } from '@/components/parcel/ItemList';
import { Column } from '@/components/Stack';
import { UserSummary } from '@/components/user/UserSummary';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { VehicleFit } from './VehicleFit';

export function ParcelFacts({ parcel }: { parcel: ParcelDetail }): ReactNode {
  const t = useTranslation();
  const { formatDateRange, formatQuantity } = useFormatters();
  const { shipmentCount } = parcel.sender;
  return (
    <>
      <ItemList parcel={parcel} />
      <Column gap="md">
        <FactRow
          icon="calendar"
          title={formatDateRange(parcel.windowStart, parcel.windowEnd, 'long')}
          detail={t('parcelDetail.saving', { saving: formatQuantity(parcel.co2SavedKg, 'kg') })}
        />
        {parcel.viewerRole === 'visitor' && parcel.status === 'published' && (
          <VehicleFit fitsVehicle={parcel.fitsVehicle} />
        )}
        <UserSummary
          user={parcel.sender}
          tone="sender"
          detail={
            shipmentCount > 0
              ? t('parcelDetail.shipmentCount', { count: shipmentCount })
              : undefined
          }
          hasChevron
        />
      </Column>
      {parcel.description ? (
        <>
          <Divider />
          <Column gap="xs">
            <AppText role="heading" variant="subheading">
              {t('parcelDetail.description')}
            </AppText>
            <AppText color="muted">{parcel.description}</AppText>
          </Column>
        </>
      ) : null}
      {parcel.status === 'published' && (
        <Notice icon="lock" tone="neutral" message={t('parcelDetail.addressesHidden')} />
      )}
    </>
  );
}
