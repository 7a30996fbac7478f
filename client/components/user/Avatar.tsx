import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '@api/types.gen';
import { getInitials } from '@shared/initials';
import type { Role } from '@/constants/colors';
import { RADII, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Photo } from '../photo/Photo';

interface AvatarProps {
  user: Pick<PublicUser, 'displayName' | 'photoId'>;
  /** The role in which this user appears. */
  tone?: Role;
  size?: number;
}

export function Avatar({
  user: { displayName, photoId },
  tone = 'driver',
  size = SIZES.touchTarget,
}: AvatarProps): ReactNode {
  const backgroundColor = useTheme().tones[displayName ? tone : 'neutral'].tint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {displayName ? (
        <AppText
          weight="semibold"
          style={{ fontSize: Math.max(12, size / 3), lineHeight: size }}
          color={tone}
          allowFontScaling={false}
        >
          {getInitials(displayName)}
        </AppText>
      ) : (
        <Icon name="user" size={size / 2} color="muted" />
      )}
      {photoId && <Photo photoId={photoId} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: RADII.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
