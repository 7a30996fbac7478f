import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const SEARCH_MODES = ['route', 'nearby'] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

interface SearchModeTabsProps {
  selectedMode: SearchMode;
  onSelect: (mode: SearchMode) => void;
}

export function SearchModeTabs({ selectedMode, onSelect }: SearchModeTabsProps): ReactNode {
  const t = useTranslation();
  const { subtle, card } = useTheme();
  return (
    <Row role="tablist" align="stretch" style={[styles.track, { backgroundColor: subtle }]}>
      {SEARCH_MODES.map((mode) => (
        <Touchable
          key={mode}
          role="tab"
          aria-selected={mode === selectedMode}
          onPress={() => onSelect(mode)}
          style={[styles.tab, mode === selectedMode && { backgroundColor: card }]}
        >
          <AppText
            variant="label"
            align="center"
            color={mode === selectedMode ? 'accent' : 'muted'}
          >
            {t(`search.form.modes.${mode}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.button, padding: SPACING.xs },
  tab: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    borderRadius: RADII.input,
  },
});
