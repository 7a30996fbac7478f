import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { ItemPreset } from '@api/types.gen';
import type { Drawing } from './items/drawing';
import { FURNITURE_DRAWINGS } from './items/furniture-drawings';
import { HOUSEHOLD_DRAWINGS } from './items/household-drawings';
import { OTHER_DRAWINGS } from './items/other-drawings';

const DRAWINGS: Record<ItemPreset, Drawing> = {
  ...FURNITURE_DRAWINGS,
  ...HOUSEHOLD_DRAWINGS,
  ...OTHER_DRAWINGS,
};

interface ItemArtworkProps {
  preset: ItemPreset;
  /** Gives the size. The wall and the floor extend to fill any aspect ratio. */
  style: StyleProp<ViewStyle>;
}

export function ItemArtwork({ preset, style }: ItemArtworkProps): ReactNode {
  // A newer server can send a preset that this version of the app has no drawing for.
  const { wallColor, floorColor, shapes } = DRAWINGS[preset] ?? DRAWINGS.box;
  const xml = `
    <svg viewBox="56 22 288 244">
      <rect x="-800" y="222" width="2000" height="800" fill="${floorColor}"/>
      <ellipse cx="200" cy="238" rx="125" ry="8" fill="#000" opacity=".1"/>
      ${shapes}
    </svg>`;
  return (
    <View aria-hidden style={[styles.scene, { backgroundColor: wallColor }, style]}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({ scene: { overflow: 'hidden' } });
