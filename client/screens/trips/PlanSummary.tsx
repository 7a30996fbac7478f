import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripPlan, Vehicle } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { RouteMap } from '@/components/map/RouteMap';
import { listWaypointStops } from '@/components/map/stop-markers';
import { Column, Row } from '@/components/Stack';
import { FIXED_COLORS, PALETTES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/formatters';
import { type EditedPrices, getOfferPriceCents, type Trip } from './trip';

interface PlanSummaryProps {
  trip: Trip;
  vehicle: Vehicle;
  plan: TripPlan;
  prices: EditedPrices;
}

/** The map and the totals of the whole trip, bookings included. */
export function PlanSummary({ trip, vehicle, plan, prices }: PlanSummaryProps): ReactNode {
  const t = useTranslation();
  const { formatDate, formatEuros, formatNumber, formatQuantity } = useFormatters();
  const { booked } = plan;
  const earningsCents = plan.parcels.reduce(
    (total, parcel) => total + getOfferPriceCents(parcel, prices),
    booked.earningsCents,
  );
  const bookingCount = booked.parcelCount + plan.otherBookingCount;
  const volumeRatio = plan.peakVolumeM3 / vehicle.maxVolumeM3;
  const weightRatio = plan.peakWeightKg / vehicle.maxLoadKg;
  const loadPercent = 100 * Math.min(1, Math.max(volumeRatio, weightRatio));
  const nearestLimit =
    volumeRatio >= weightRatio
      ? { load: formatNumber(plan.peakVolumeM3), limit: formatQuantity(vehicle.maxVolumeM3, 'm³') }
      : { load: formatNumber(plan.peakWeightKg), limit: formatQuantity(vehicle.maxLoadKg, 'kg') };

  return (
    <View style={styles.frame}>
      <RouteMap
        path={plan.path}
        height={208}
        caption={formatDate(trip.date)}
        stops={[
          ...listWaypointStops([trip.origin, ...trip.stops, trip.destination]),
          ...plan.stops.map(({ position }, index) => ({ position, number: index + 1 })),
        ]}
      />
      <GradientCard style={styles.totals}>
        <Row wrap align="baseline" justify="space-between">
          <AppText variant="hero" color="onSolid" isTabular>
            {formatEuros(earningsCents)}
          </AppText>
          <AppText variant="subheading" color="onSolid">
            {t('trips.plan.summary', {
              count: plan.parcels.length + booked.parcelCount,
              detour: formatDuration(plan.detourMinutes + booked.detourMinutes),
            })}
          </AppText>
        </Row>
        <Column gap="sm">
          <View style={styles.loadTrack}>
            <View style={[styles.loadBar, { width: `${loadPercent}%` }]} />
          </View>
          <AppText variant="caption" color="onSolid">
            {t(bookingCount > 0 ? 'trips.plan.peakLoadWithBookings' : 'trips.plan.peakLoad', {
              ...nearestLimit,
              vehicle: t(`common.vehicles.${vehicle.type}`),
              count: bookingCount,
            })}
          </AppText>
        </Column>
      </GradientCard>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.card, overflow: 'hidden' },
  totals: { borderRadius: 0, padding: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm },
  loadTrack: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.onSolidTrack,
  },
  // The card is dark in both themes.
  loadBar: { flex: 1, borderRadius: RADII.pill, backgroundColor: PALETTES.dark.tones.success.text },
});
