import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { OutcomeTone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHaptic } from '@/hooks/useHaptic';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './artwork/Illustration';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';

interface ResultViewProps extends PropsWithChildren {
  tone: OutcomeTone;
  icon?: IconName;
  /** Replaces `icon` for a milestone. */
  illustration?: IllustrationName;
  title: string;
  message: string;
}

/** The outcome of a task, centred in a `ScreenBody`. `children` add details, such as amounts. */
export function ResultView({
  tone,
  icon,
  illustration,
  title,
  message,
  children,
}: ResultViewProps): ReactNode {
  useAnnouncement(title);
  useHaptic(tone);
  return (
    <Column gap="xxl" justify="center" style={styles.container}>
      <Animated.View entering={ZoomIn} style={styles.icon}>
        {illustration && <Illustration name={illustration} />}
        {icon && <IconDisc icon={icon} tone={tone} size={96} />}
      </Animated.View>
      <Column gap="sm" style={styles.texts}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  icon: { alignSelf: 'center' },
  texts: { paddingHorizontal: SPACING.lg },
});
