import type { ReactNode } from 'react';

import type { ParcelDetail, PublicStop } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { FactRow } from '@/components/FactRow';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { UserSummary } from '@/components/user/UserSummary';
import { describeStopAccess } from '@/domain/stop-access';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { VehicleFit } from './VehicleFit';

export function ParcelFacts({ parcel }: { parcel: ParcelDetail }): ReactNode {
  const t = useTranslation();
  const { formatDateRange, formatQuantity } = useFormatters();
  return (
    <>
      <Card>
        <Column>
          <TimelineStep marker="ring" line="solid">
            <StopSummary stop={parcel.pickup} />
          </TimelineStep>
          <TimelineStep marker="dot">
            <StopSummary stop={parcel.drop} />
          </TimelineStep>
        </Column>
        {parcel.status === 'published' && (
          <>
            <Divider />
            <Row gap="md">
              <Icon name="lock" size={14} color="muted" />
              <AppText grow variant="small" color="muted">
                {t('parcelDetail.addressesHidden')}
              </AppText>
            </Row>
          </>
        )}
      </Card>
      <Column gap="md">
        <FactRow
          icon="calendar"
          title={formatDateRange(parcel.windowStart, parcel.windowEnd, 'long')}
          detail={t('parcelDetail.distanceAndSaving', {
            distance: formatQuantity(parcel.distanceKm, 'km'),
            saving: formatQuantity(parcel.co2SavedKg, 'kg'),
          })}
        />
        {parcel.viewerRole === 'visitor' && parcel.status === 'published' && (
          <VehicleFit fitsVehicle={parcel.fitsVehicle} />
        )}
        <UserSummary user={parcel.sender} tone="sender" hasChevron />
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
    </>
  );
}

function StopSummary({ stop }: { stop: PublicStop }): ReactNode {
  const t = useTranslation();
  return (
    <>
      <AppText variant="subheading">{stop.townName}</AppText>
      <AppText variant="small" color="muted">
        {describeStopAccess(stop, t)}
      </AppText>
    </>
  );
}
