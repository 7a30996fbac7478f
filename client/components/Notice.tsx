import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  /** Defaults to the current role's colour. An `error` is announced to screen readers. */
  tone?: Tone;
  /** Bold, on the same line as `message`. */
  title?: string;
  message?: string;
  /** Makes the whole notice a button. */
  action?: { label: string; onPress: () => void };
}

/** `children` are further lines under the text. */
export function Notice({ icon, tone, title, message, action, children }: NoticeProps): ReactNode {
  const { tones, role } = useTheme();
  const color = tone ?? role;
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);

  const content = (
    <Row
      gap="md"
      align={children ? 'flex-start' : 'center'}
      style={[styles.notice, { backgroundColor: tones[color].tint }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Column grow gap="xs">
        <AppText variant="small" color={color}>
          {title ? (
            <AppText variant="label" color={color}>
              {title}
            </AppText>
          ) : null}
          {title && message ? ` ${message}` : message}
        </AppText>
        {children}
        {action && (
          <AppText variant="label" color={color} style={styles.action}>
            {action.label}
          </AppText>
        )}
      </Column>
    </Row>
  );
  return action ? <Touchable onPress={() => action.onPress()}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADII.button, padding: SPACING.md },
  action: { textDecorationLine: 'underline' },
});
