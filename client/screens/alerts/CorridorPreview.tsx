import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/artwork/Illustration';
import { Card } from '@/components/Card';
import { createAreaOverlay, listAreaPositions } from '@/components/map/area-overlay';
import { fitCamera } from '@/components/map/camera';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { RouteForm } from '@/components/route/useRouteForm';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { DEFAULT_SEARCH, isSamePosition, type SearchArea } from '@/domain/search';
import { createSearchQueryOptions } from '@/domain/search-query';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { describeMatchCount } from './describe-match-count';

const MAP_HEIGHT = 176;
const NO_PADDING = { top: 0, bottom: 0 };

/** Runs the form's route as a search, which gives the effective corridor and today's matches. */
export function CorridorPreview({ form: { control } }: { form: RouteForm }): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const [origin, destination, corridorKm, weekdays] = useWatch({
    control,
    name: ['origin', 'destination', 'corridorKm', 'weekdays'],
  });
  const area: SearchArea =
    origin && destination && !isSamePosition(origin, destination)
      ? { kind: 'route', route: { origin, destination, corridorKm, weekdays } }
      : { kind: 'country' };
  const hasRoute = area.kind === 'route';
  const query = useQuery({
    ...createSearchQueryOptions({ ...DEFAULT_SEARCH, area }),
    enabled: hasRoute,
    placeholderData: keepPreviousData,
  });
  // Offline, the previous route's figures would stay on screen indefinitely.
  const results = hasRoute && !query.isPaused ? query.data : undefined;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.map}>
        <MapCanvas
          {...createAreaOverlay(area, results?.effectiveCorridorKm)}
          isInteractive={false}
          camera={fitCamera(listAreaPositions(area), {
            width,
            height: MAP_HEIGHT,
            margin: SPACING.lg,
            bottomInset: 0,
          })}
          padding={NO_PADDING}
          renderFallback={() => (
            <Column grow align="center" justify="center">
              <Illustration name="deliveries" />
            </Column>
          )}
        />
      </View>
      {!hasRoute && (
        <AppText variant="small" color="muted" style={styles.caption}>
          {t('alerts.form.previewPrompt')}
        </AppText>
      )}
      {results && (
        <Column style={styles.caption}>
          <AppText variant="label" color="accent">
            {describeMatchCount(results.items.length, t)}
          </AppText>
          <AppText variant="small" color="muted">
            {t('alerts.form.effectiveCorridor', {
              distance: formatQuantity(results.effectiveCorridorKm ?? corridorKm, 'km'),
            })}
          </AppText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT, pointerEvents: 'none' },
  caption: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
