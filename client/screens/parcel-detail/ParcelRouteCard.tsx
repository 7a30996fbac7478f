import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ParcelDetail, PublicStop } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ParcelRouteMap } from '@/components/parcel/ParcelRouteMap';
import { FerryNotice } from '@/components/route/FerryNotice';
import { Column } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { SPACING } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import { formatDoorHours } from '@/domain/door-hours';
import { createSearchQueryOptions } from '@/domain/search-query';
import { describeStopAccess } from '@/domain/stop-access';
import { useParcelRoute } from '@/hooks/useParcelRoute';
import { useTranslation } from '@/hooks/useTranslation';

interface ParcelRouteCardProps {
  parcel: ParcelDetail;
  /** Draws the searched road under the parcel's own. */
  isFromRouteSearch: boolean;
}

export function ParcelRouteCard({ parcel, isFromRouteSearch }: ParcelRouteCardProps): ReactNode {
  const route = useParcelRoute(parcel);
  const searchQuery = useQuery({ ...createSearchQueryOptions(useSearch().search), enabled: false });
  return (
    <Card style={styles.card}>
      <ParcelRouteMap
        parcel={parcel}
        contextPath={isFromRouteSearch ? searchQuery.data?.route?.path : undefined}
      />
      <Column gap="md" style={styles.stops}>
        <Column>
          <TimelineStep marker="ring" line="solid">
            <StopSummary stop={parcel.pickup} />
          </TimelineStep>
          <TimelineStep marker="dot">
            <StopSummary stop={parcel.drop} />
          </TimelineStep>
        </Column>
        <FerryNotice ferryNames={route?.ferryNames ?? []} />
      </Column>
    </Card>
  );
}

function StopSummary({ stop }: { stop: PublicStop }): ReactNode {
  const t = useTranslation();
  const separator = stop.hours.length > 0 || stop.hasCarryingHelp ? '\n' : ' · ';
  return (
    <>
      <AppText variant="subheading">{stop.townName}</AppText>
      <AppText variant="small" color="muted">
        {[formatDoorHours(stop.hours, t), describeStopAccess(stop, t)].join(separator)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  stops: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
