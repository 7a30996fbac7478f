import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';

import { PinSchema } from '@api/schemas.gen';
import type { Coordinates, Pin } from '@api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MapCanvas } from '@/components/map/MapCanvas';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { createCircleOutline, measureDistanceKm } from '@/lib/great-circle';

const MAX_DISTANCE_KM = PinSchema['x-max-distance-km'];
const ZOOM_LEVELS = { town: 12, street: 16, building: 19 };
const NO_PADDING = { top: 0, bottom: 0 };
const PIN_HEIGHT = 52;

interface PinPickerProps {
  townName: string;
  approximatePosition: Coordinates;
  pin: Pin | null;
  onChange: (pin: Pin | null) => void;
  onClose: () => void;
}

/** The pin stays at the centre of the screen while the user moves the map under it. */
export function PinPicker({
  townName,
  approximatePosition,
  pin,
  onChange,
  onClose,
}: PinPickerProps): ReactNode {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const [initialCamera] = useState({
    center: pin ?? approximatePosition,
    zoom: pin ? ZOOM_LEVELS.street : ZOOM_LEVELS.town,
  });
  const [position, setPosition] = useState(pin);
  const isTooFar =
    position !== null && measureDistanceKm(position, approximatePosition) > MAX_DISTANCE_KM;

  return (
    <Screen
      isForm
      header={<ScreenHeader title={t('posting.pin.title')} isClosable onBack={onClose} />}
    >
      <MapCanvas
        camera={initialCamera}
        maxZoom={ZOOM_LEVELS.building}
        padding={NO_PADDING}
        markers={[]}
        areaOutline={
          isTooFar ? createCircleOutline(approximatePosition, MAX_DISTANCE_KM) : undefined
        }
        isInteractive
        onUserMove={({ center }) => setPosition(center)}
        renderFallback={(reloadMap) => (
          <EmptyState
            illustration="error"
            title={t('posting.pin.mapFailed')}
            message={t('posting.pin.mapFailedHint')}
          >
            <Button variant="outline" label={t('common.retry')} onPress={reloadMap} />
          </EmptyState>
        )}
      >
        <CenterPin />
      </MapCanvas>
      <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>
        {isTooFar ? (
          <Notice
            tone="error"
            icon="alert-circle"
            message={t('posting.pin.tooFar', { limit: MAX_DISTANCE_KM, town: townName })}
          />
        ) : (
          <Notice icon="lock" message={t('posting.pin.hint')} />
        )}
        <Button
          label={t('posting.pin.confirm')}
          disabled={position === null || isTooFar}
          onPress={() => onChange(position)}
        />
        {pin && (
          <Button variant="text" label={t('posting.pin.remove')} onPress={() => onChange(null)} />
        )}
      </Column>
    </Screen>
  );
}

function CenterPin(): ReactNode {
  const { accent } = useTheme();
  return (
    <View aria-hidden style={styles.pinLayer}>
      <Svg width={40} height={PIN_HEIGHT} viewBox="0 0 40 52">
        <Path
          d="M20 2C10 2 2 10 2 20c0 13 18 30 18 30s18-17 18-30C38 10 30 2 20 2z"
          fill={accent.solid}
          stroke={FIXED_COLORS.onSolid}
          strokeWidth={2.5}
        />
        <Circle cx={20} cy={20} r={6} fill={FIXED_COLORS.onSolid} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding puts the pin's tip, and not its middle, at the map's centre.
  pinLayer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: PIN_HEIGHT,
    pointerEvents: 'none',
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
