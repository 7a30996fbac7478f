import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { ScreenStripContext } from '@/contexts/screen-strip-context';
import { usePositionSharing } from '@/hooks/usePositionSharing';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** Puts a strip on every screen for as long as the driver's position is shared. */
export function SharingStripProvider({ children }: PropsWithChildren): ReactNode {
  const { sharing, stopSharing } = usePositionSharing();
  const strip = sharing?.isPositionShared ? <SharingStrip onStop={stopSharing} /> : null;
  return <ScreenStripContext value={strip}>{children}</ScreenStripContext>;
}

function SharingStrip({ onStop }: { onStop: () => void }): ReactNode {
  const t = useTranslation();
  const { tones } = useTheme();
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
        onPress={onStop}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm } });
