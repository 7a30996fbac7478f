import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Arrival, Shipment } from '@api/types.gen';
import { Headline } from '@/components/Headings';
import { IconButton } from '@/components/IconButton';
import { RouteMap } from '@/components/map/RouteMap';
import { OfflineStrip } from '@/components/OfflineStrip';
import { Column, Row } from '@/components/Stack';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useElapsedMinutes, useHasPassed } from '@/hooks/useRemainingSeconds';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { ShipmentMenu } from '../ShipmentMenu';
import { createDoorMarker, createDriverMarker } from './arrival-markers';
import { describeArrival } from './describe-arrival';
import { JourneyProgress } from './JourneyProgress';

/** The map's share of the window's height. */
const MAP_HEIGHT_RATIO = 0.36;

interface ArrivalHeaderProps {
  shipment: Shipment;
  arrival: Arrival;
  driverName: string;
}

/** The driver's approach on a map, edge to edge under the back button, then the arrival time. */
export function ArrivalHeader({ shipment, arrival, driverName }: ArrivalHeaderProps): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const { page } = useTheme();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(insets.top + useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const ageMinutes = useElapsedMinutes(arrival.updatedAt);
  const isStale = useHasPassed(arrival.staleAt);
  const { approach, stopName } = arrival;
  const door = shipment[stopName];
  const driverMarkers = approach ? [createDriverMarker(approach.position, isStale)] : [];
  const facts = { arrival, townName: door.townName, driverName, ageMinutes, isStale };

  return (
    <View style={styles.header}>
      <Row gap="sm" style={[styles.buttons, { top: insets.top + SPACING.sm }]}>
        <IconButton
          icon="chevron-left"
          variant="surface"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
        <Row grow gap="sm" justify="flex-end">
          <ShipmentMenu shipment={shipment} variant="surface" />
        </Row>
      </Row>
      <RouteMap
        path={approach && !isStale ? approach.path : []}
        contextPath={isStale ? approach?.path : undefined}
        stops={[]}
        markers={[createDoorMarker(door), ...driverMarkers]}
        height={mapHeight}
        padding={{ top: insets.top + SIZES.header, bottom: RADII.sheet + SPACING.lg }}
      />
      <Column gap="md" style={[styles.panel, { backgroundColor: page }]}>
        <Headline {...describeArrival(facts, t, formatters)} />
        <JourneyProgress stopName={stopName} />
      </Column>
      <OfflineStrip hint={t('shipment.offlineCodes')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -SPACING.lg, marginTop: -SPACING.sm },
  buttons: { position: 'absolute', zIndex: 1, left: SPACING.lg, right: SPACING.lg },
  panel: {
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
