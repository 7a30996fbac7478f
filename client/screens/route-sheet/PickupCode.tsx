import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { COMPACT_FONT_SCALE_LIMIT, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

export function PickupCode({ code }: { code: string }): ReactNode {
  const t = useTranslation();
  const { accent } = useTheme();
  return (
    <Row wrap gap="md" style={[styles.panel, { backgroundColor: accent.tint }]}>
      <WrappingCell minWidth={100}>
        <AppText variant="label" color="accent">
          {t('handover.pickup.code')}
        </AppText>
        <AppText variant="small" color="accent">
          {t('handover.sheet.showCode')}
        </AppText>
      </WrappingCell>
      <AppText
        isTabular
        variant="pageTitle"
        color="accent"
        aria-label={code.split('').join(' ')}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.code}
      >
        {code}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.button, padding: SPACING.md },
  code: { letterSpacing: 3 },
});
