import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItemPresetSchema } from '@api/schemas.gen';
import type { ItemPreset } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { ItemArtwork } from '@/components/artwork/ItemArtwork';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { ItemLines } from './useItemLines';

const FEATURED_PRESETS: ItemPreset[] = [
  'sofa',
  'table',
  'chair',
  'dresser',
  'bike',
  'box',
  'fridge',
];
/** At the default text size. Four tiles share a line when they fit. */
const MIN_TILE_WIDTH = 72;

export function ItemPresets({ itemLines }: { itemLines: ItemLines }): ReactNode {
  const t = useTranslation();
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);
  const closeCatalogue = (): void => setIsCatalogueOpen(false);

  function renderPreset(preset: ItemPreset): ReactNode {
    return (
      <Tile
        key={preset}
        label={t(`posting.presets.${preset}`)}
        isSelected={itemLines.lines.some((line) => line.preset === preset)}
        onPress={() => itemLines.togglePreset(preset)}
      >
        <ItemArtwork preset={preset} style={StyleSheet.absoluteFill} />
      </Tile>
    );
  }

  return (
    <Row wrap style={styles.grid}>
      {FEATURED_PRESETS.map(renderPreset)}
      <Tile label={t('posting.item.more')} onPress={() => setIsCatalogueOpen(true)}>
        <Icon name="grid" />
      </Tile>
      {isCatalogueOpen && (
        <Sheet
          title={t('posting.item.catalogue')}
          subtitle={t('posting.item.catalogueHint')}
          footer={<Button label={t('common.done')} onPress={closeCatalogue} />}
          onClose={closeCatalogue}
        >
          <Row wrap style={styles.grid}>
            {ItemPresetSchema.enum.map(renderPreset)}
          </Row>
        </Sheet>
      )}
    </Row>
  );
}

interface TileProps extends PropsWithChildren {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

function Tile({ label, isSelected, onPress, children }: TileProps): ReactNode {
  const { accent, subtle } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <View style={[styles.picture, { backgroundColor: subtle }]}>
        {children}
        {isSelected && (
          <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: accent.solid }]}>
            <View style={[styles.checkMark, { backgroundColor: accent.solid }]}>
              <Icon name="check" size={14} color="onSolid" />
            </View>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        weight="semibold"
        color={isSelected ? 'accent' : 'text'}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', margin: -SPACING.xs },
  tile: { width: '25%', gap: SPACING.xs, padding: SPACING.xs },
  picture: {
    aspectRatio: 1.28,
    borderRadius: RADII.button,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { borderWidth: 3, borderRadius: RADII.button, alignItems: 'flex-end' },
  checkMark: { paddingLeft: 3, paddingBottom: 3, borderBottomLeftRadius: RADII.input },
});
