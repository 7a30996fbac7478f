import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FLOATING_SHADOW } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';

/** Floats over the bottom of a thread whose reader has scrolled up. */
export function NewMessageButton({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactNode {
  const t = useTranslation();
  const label = t('chat.newMessages', { count });
  useAnnouncement(label);
  return (
    <View style={styles.frame}>
      <Button isCompact variant="surface" icon="arrow-down" label={label} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    boxShadow: FLOATING_SHADOW,
  },
});
