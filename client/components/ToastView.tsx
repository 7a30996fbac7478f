import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut, SlideInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Toast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptic } from '@/hooks/useHaptic';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';

const ICONS_BY_TONE = {
  success: 'check',
  warning: 'alert-triangle',
  error: 'alert-circle',
} as const;

export function ToastView({ tone, icon, title, message, onPress }: Toast): ReactNode {
  const insets = useSafeAreaInsets();
  useAnnouncement(message ? `${title}. ${message}` : title);
  useHaptic(tone);

  return (
    <Animated.View
      role="alert"
      entering={SlideInUp}
      exiting={FadeOut}
      style={[styles.container, { top: insets.top + SPACING.xs }]}
    >
      <Card padding="md" onPress={onPress} style={styles.card}>
        <Row gap="md">
          <IconDisc icon={icon ?? (tone ? ICONS_BY_TONE[tone] : 'bell')} tone={tone} size={36} />
          <Column grow>
            <AppText variant="label">{title}</AppText>
            {message ? (
              <AppText variant="small" color="muted" numberOfLines={2}>
                {message}
              </AppText>
            ) : null}
          </Column>
        </Row>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.md, right: SPACING.md },
  card: { boxShadow: FLOATING_SHADOW },
});
