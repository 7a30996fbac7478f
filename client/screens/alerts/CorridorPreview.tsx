import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { describeError } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RouteMap } from '@/components/map/RouteMap';
import { listWaypointStops } from '@/components/map/stop-markers';
import { FerryNotice } from '@/components/route/FerryNotice';
import type { RouteForm } from '@/components/route/useRouteForm';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import {
  DEFAULT_SEARCH,
  describeRoad,
  hasDistinctWaypoints,
  listWaypoints,
  type SearchArea,
} from '@/domain/search';
import { createSearchQueryOptions } from '@/domain/search-query';
import { useCorridorOutline } from '@/hooks/useCorridorOutline';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMatchCount } from './describe-match-count';
import type { AlertOptions } from './useSaveAlert';

interface CorridorPreviewProps {
  form: RouteForm;
  options: AlertOptions;
}

/** Runs the form's route as a search, which gives its road, its corridor and today's matches. */
export function CorridorPreview({
  form: { control },
  options: { date, fitsVehicle },
}: CorridorPreviewProps): ReactNode {
  const t = useTranslation();
  const [origin, stops, destination, corridorKm, weekdays] = useWatch({
    control,
    name: ['origin', 'stops', 'destination', 'corridorKm', 'weekdays'],
  });
  const route = origin &&
    destination && { origin, stops, destination, corridorKm, weekdays: date ? [] : weekdays };
  const area: SearchArea =
    route && hasDistinctWaypoints(route) ? { kind: 'route', route } : { kind: 'country' };
  const hasRoute = area.kind === 'route';
  const query = useQuery({
    ...createSearchQueryOptions({ ...DEFAULT_SEARCH, area, date, fitsVehicle }),
    enabled: hasRoute,
    placeholderData: keepPreviousData,
  });
  const corridorOutline = useCorridorOutline(area);
  // Offline, the previous route's figures would stay on screen indefinitely.
  const results = hasRoute && !query.isPaused ? query.data : undefined;

  function describeStatus(): string {
    if (!hasRoute) {
      return t('alerts.form.previewPrompt');
    }
    if (query.isPaused) {
      return t('common.offline.unavailable');
    }
    return query.error ? describeError(query.error, t) : t('search.map.searching');
  }

  return (
    <>
      <Card style={styles.card}>
        <RouteMap
          path={results?.route?.path ?? []}
          stops={hasRoute ? listWaypointStops(listWaypoints(area.route)) : []}
          corridorOutline={corridorOutline}
        />
        {results?.route ? (
          <Column style={styles.caption}>
            <AppText variant="label" color="accent">
              {describeMatchCount(results.items.length, t)}
            </AppText>
            <AppText variant="small" color="muted">
              {describeRoad(results.route)}
            </AppText>
          </Column>
        ) : (
          <AppText variant="small" color="muted" style={styles.caption}>
            {describeStatus()}
          </AppText>
        )}
      </Card>
      <FerryNotice ferryNames={results?.route?.ferryNames ?? []} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
