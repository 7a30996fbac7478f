import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getRouteOptions } from '@api/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RouteMap } from '@/components/map/RouteMap';
import { listWaypointStops } from '@/components/map/stop-markers';
import { Column, Row } from '@/components/Stack';
import { TimelineStep } from '@/components/Timeline';
import { SPACING } from '@/constants/layout';
import { toWaypointsQuery } from '@/domain/search-query';
import { useTranslation } from '@/hooks/useTranslation';
import type { Trip } from './trip';

interface TripRouteCardProps {
  trip: Trip;
  onReverse: () => void;
}

export function TripRouteCard({ trip, onReverse }: TripRouteCardProps): ReactNode {
  const t = useTranslation();
  const { origin, stops, destination } = trip;
  const route = useQuery(getRouteOptions({ query: toWaypointsQuery(trip) })).data;
  return (
    <Card style={styles.card}>
      <RouteMap
        height={136}
        path={route?.path ?? []}
        stops={listWaypointStops([origin, ...stops, destination])}
      />
      <Row gap="md" style={styles.towns}>
        <Column grow>
          {[origin, ...stops].map(({ label }, index) => (
            <TimelineStep key={index} marker="ring" line="solid">
              <AppText variant={index === 0 ? 'subheading' : 'body'}>{label}</AppText>
            </TimelineStep>
          ))}
          <TimelineStep marker="dot">
            <AppText variant="subheading">{destination.label}</AppText>
          </TimelineStep>
        </Column>
        <IconButton
          icon="repeat"
          variant="tinted"
          label={t('trips.form.reverse')}
          onPress={onReverse}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  towns: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
