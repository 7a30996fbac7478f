import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Role } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/layout';
import { MAP_COLORS, MARKER_SHADOW } from '@/constants/map-colors';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/platform/map-view';
import { AppText } from '../AppText';

/** The advance of Inter Bold's tabular digits and euro sign at 14 points, rounded up. */
const CHARACTER_WIDTH = 10;
const SEPARATOR_WIDTH = 5;
const PILL_PADDING = 8;
/** Room for the shadow, since a native marker clips what lies outside its size. */
const SHADOW_MARGIN = 6;
const NUMBER_MARKER_HEIGHT = 28;

export const CLUSTER_MARKER_SIZE: Size = { width: 48, height: 48 };
export const POINT_MARKER_SIZE: Size = { width: 18, height: 18 };
export const VIA_MARKER_SIZE: Size = { width: 13, height: 13 };

/** Android clips a marker that is measured after it is drawn, so the size is computed first. */
export function measurePriceMarker(price: string): Size {
  const width = measureTextWidth(price) + 2 * (PILL_PADDING + SHADOW_MARGIN);
  return { width, height: SIZES.touchTarget };
}

/** A circle for one digit, and a pill for more. */
export function measureNumberMarker(label: string): Size {
  const width = measureTextWidth(label) + NUMBER_MARKER_HEIGHT - CHARACTER_WIDTH;
  return { width, height: NUMBER_MARKER_HEIGHT };
}

function measureTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + (/[\d€–]/.test(character) ? CHARACTER_WIDTH : SEPARATOR_WIDTH),
    0,
  );
}

export function PriceMarker({
  price,
  isSelected,
}: {
  price: string;
  isSelected: boolean;
}): ReactNode {
  const { card, subtle, border, inputBorder, accent, isDark } = useTheme();
  const restingStyle = isDark
    ? { backgroundColor: subtle, borderColor: inputBorder }
    : { backgroundColor: card, borderColor: border };
  const selectedStyle = { backgroundColor: accent.solid, borderColor: isDark ? accent.text : card };
  return (
    <View style={[styles.round, styles.pill, isSelected ? selectedStyle : restingStyle]}>
      <MarkerText text={price} color={isSelected ? 'onSolid' : 'text'} />
    </View>
  );
}

export function ClusterMarker({ parcelCount }: { parcelCount: number }): ReactNode {
  const { accent } = useTheme();
  const { clusterHalo } = MAP_COLORS[usePreferences().colorScheme];
  return (
    <View style={[styles.round, styles.halo, { backgroundColor: clusterHalo }]}>
      <View style={[styles.round, { backgroundColor: accent.solid }]}>
        <MarkerText text={String(parcelCount)} color="onSolid" />
      </View>
    </View>
  );
}

/** The start of a route, a stop on it, or the centre of the searched circle. */
export function RingMarker(): ReactNode {
  const { accent, card } = useTheme();
  return (
    <View
      style={[styles.round, styles.ring, { backgroundColor: card, borderColor: accent.text }]}
    />
  );
}

/** The end of a route. `tone` defaults to the current role. */
export function DotMarker({ tone }: { tone?: Role }): ReactNode {
  const { tones, role, card } = useTheme();
  const colors = { backgroundColor: tones[tone ?? role].text, borderColor: card };
  return <View style={[styles.round, styles.dot, colors]} />;
}

export function NumberMarker({ label }: { label: string }): ReactNode {
  const { accent, card } = useTheme();
  const colors = { backgroundColor: accent.solid, borderColor: card };
  return (
    <View style={[styles.round, styles.number, colors]}>
      <MarkerText text={label} color="onSolid" />
    </View>
  );
}

function MarkerText({ text, color }: { text: string; color: 'text' | 'onSolid' }): ReactNode {
  return (
    <AppText
      variant="label"
      weight="bold"
      align="center"
      color={color}
      isTabular
      allowFontScaling={false}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  round: { flex: 1, justifyContent: 'center', borderRadius: RADII.pill },
  pill: { margin: SHADOW_MARGIN, borderWidth: 1, boxShadow: MARKER_SHADOW },
  halo: { padding: 6 },
  ring: { borderWidth: 4 },
  dot: { borderWidth: 3 },
  number: { borderWidth: 2 },
});
