import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { COMPACT_FONT_SCALE_LIMIT, SIZES, SPACING } from '@/constants/layout';
import type { ParcelsView } from '@/constants/routes';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const VIEWS: ParcelsView[] = ['find', 'shipments', 'deliveries'];

interface ViewTabsProps {
  selectedView: ParcelsView;
  onSelect: (view: ParcelsView) => void;
}

export function ViewTabs({ selectedView, onSelect }: ViewTabsProps): ReactNode {
  const t = useTranslation();
  const { accent, border } = useTheme();
  return (
    <Row role="tablist" align="stretch" style={[styles.tabs, { borderColor: border }]}>
      {VIEWS.map((view) => {
        const isSelected = view === selectedView;
        return (
          <Touchable
            key={view}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(view)}
            style={[styles.tab, isSelected && { borderColor: accent.text }]}
          >
            <AppText
              variant="label"
              align="center"
              color={isSelected ? 'accent' : 'muted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {t(`common.parcelViews.${view}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabs: { borderBottomWidth: 1, paddingHorizontal: SPACING.sm },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    marginBottom: -1,
  },
});
