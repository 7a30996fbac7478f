import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import type { Coordinates } from '@api/types.gen';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { projectPosition } from '@/lib/mercator';
import { LINE_WIDTH, type MapCamera, type MapMarker, type Size } from '@/platform/map-view';
import { AppText } from '../AppText';
import { Column } from '../Stack';

interface RouteDiagramProps {
  path: Coordinates[];
  markers: MapMarker[];
  camera: MapCamera;
  size: Size;
  padding: { top: number; bottom: number };
}

/** The road and its markers on a plain background, for when the map has failed. */
export function RouteDiagram({
  path,
  markers,
  camera,
  size,
  padding,
}: RouteDiagramProps): ReactNode {
  const t = useTranslation();
  const { accent, subtle } = useTheme();
  const center = projectPosition(camera.center);
  const scale = 2 ** camera.zoom;

  function toScreenPoint(position: Coordinates): [x: number, y: number] {
    const { x, y } = projectPosition(position);
    return [size.width / 2 + (x - center.x) * scale, size.height / 2 + (y - center.y) * scale];
  }

  return (
    <Column grow align="center" style={{ backgroundColor: subtle, paddingTop: padding.top }}>
      <View style={size}>
        <Svg {...size}>
          <Polyline
            points={path.map(toScreenPoint).join(' ')}
            fill="none"
            stroke={accent.text}
            strokeWidth={LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        {markers.map(({ id, position, size: { width, height }, zIndex, content }) => {
          const [x, y] = toScreenPoint(position);
          const layout = { left: x - width / 2, top: y - height / 2, width, height, zIndex };
          return (
            <View key={id} style={[styles.marker, layout]}>
              {content}
            </View>
          );
        })}
      </View>
      <AppText
        variant="caption"
        color="muted"
        style={[styles.note, { marginBottom: padding.bottom }]}
      >
        {t('search.map.failedTitle')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  note: { position: 'absolute', left: SPACING.md, bottom: SPACING.sm },
});
