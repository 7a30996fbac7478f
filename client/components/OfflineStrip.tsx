import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** Shows only while offline. `hint` says what that means on this screen. */
export function OfflineStrip({ hint }: { hint?: string }): ReactNode {
  const t = useTranslation();
  const { tones } = useTheme();
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row gap="md" style={[styles.strip, { backgroundColor: tones.warning.tint }]}>
      <Icon name="wifi-off" size={16} color="warning" />
      <AppText variant="small" color="warning" grow>
        <AppText variant="label" color="warning">
          {t('common.offline.title')}
        </AppText>
        {hint && `. ${hint}`}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
