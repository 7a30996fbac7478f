import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { usePositionSharing } from '@/hooks/usePositionSharing';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** Shows under each screen's header for as long as the driver's position is shared. */
export function SharingStrip(): ReactNode {
  const t = useTranslation();
  const { tones } = useTheme();
  const { sharing, stopSharing } = usePositionSharing();
  if (!sharing?.isPositionShared) {
    return null;
  }
  return (
    <Row gap="md" style={[styles.strip, { backgroundColor: tones.driver.tint }]}>
      <Icon name="radio" size={16} color="driver" />
      <AppText variant="label" color="driver" grow>
        {t('onTheWay.sharingPosition')}
      </AppText>
      <Button
        isCompact
        variant="text"
        tone="driver"
        label={t('onTheWay.stop')}
        accessibilityLabel={t('onTheWay.stopSharing')}
        onPress={stopSharing}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm } });
