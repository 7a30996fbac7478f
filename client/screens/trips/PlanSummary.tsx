import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripPlan, Vehicle } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Column, Row } from '@/components/Stack';
import { FIXED_COLORS, PALETTES } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import type { Trip } from './trip';

interface PlanSummaryProps {
  trip: Trip;
  vehicle: Vehicle;
  plan: TripPlan;
  parcelCount: number;
}

export function PlanSummary({ trip, vehicle, plan, parcelCount }: PlanSummaryProps): ReactNode {
  const t = useTranslation();
  const { formatDate, formatEuros, formatNumber, formatQuantity } = useFormatters();
  const loadRatio = Math.max(
    plan.peakVolumeM3 / vehicle.maxVolumeM3,
    plan.peakWeightKg / vehicle.maxLoadKg,
  );
  return (
    <GradientCard>
      <Column>
        <AppText variant="small" color="onSolid">
          {`${formatRoute(trip.origin.label, trip.destination.label)} · ${formatDate(trip.date)}`}
        </AppText>
        <Row wrap align="baseline" justify="space-between">
          <AppText variant="amount" color="onSolid" isTabular>
            {formatEuros(plan.earningsCents)}
          </AppText>
          <AppText variant="subheading" color="onSolid">
            {t('trips.plan.summary', {
              count: parcelCount,
              detour: formatQuantity(Math.round(plan.detourKm), 'km'),
            })}
          </AppText>
        </Row>
      </Column>
      <Column gap="sm">
        <View style={styles.loadTrack}>
          <View style={[styles.loadBar, { width: `${loadRatio * 100}%` }]} />
        </View>
        <AppText variant="caption" color="onSolid">
          {t('trips.plan.peakLoad', {
            vehicle: t(`common.vehicles.${vehicle.type}`),
            volume: formatNumber(plan.peakVolumeM3),
            maxVolume: formatQuantity(vehicle.maxVolumeM3, 'm³'),
            weight: formatNumber(plan.peakWeightKg),
            maxWeight: formatQuantity(vehicle.maxLoadKg, 'kg'),
          })}
        </AppText>
      </Column>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  loadTrack: {
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: FIXED_COLORS.onSolidTrack,
  },
  // The card is dark in both themes.
  loadBar: { flex: 1, borderRadius: RADII.pill, backgroundColor: PALETTES.dark.tones.success.text },
});
