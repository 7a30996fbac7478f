import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '@api/types.gen';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { type ForegroundColor, useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PhotoButton } from '../photo/PhotoButton';
import { Column, Row } from '../Stack';
import { LinkedText } from './LinkedText';

export type MessageStatus = 'pending' | 'sent' | 'read' | 'failed';

export const MESSAGE_STATUS_ICONS: Record<
  MessageStatus,
  { name: IconName; color: ForegroundColor }
> = {
  pending: { name: 'clock', color: 'muted' },
  sent: { name: 'check', color: 'muted' },
  read: { name: 'check-circle', color: 'accent' },
  failed: { name: 'alert-circle', color: 'error' },
};

interface MessageBubbleProps {
  isOwn: boolean;
  body: string;
  photoId?: string | null;
  /** A photo that is still on the phone. */
  photoUri?: string;
  authorName?: string;
  sentAt?: Timestamp;
  status?: MessageStatus;
}

export function MessageBubble({
  isOwn,
  body,
  photoId,
  photoUri,
  authorName,
  sentAt,
  status,
}: MessageBubbleProps): ReactNode {
  const t = useTranslation();
  const { formatTime } = useFormatters();
  const { accent, card, border } = useTheme();
  const text = photoId || photoUri ? body : body || t('chat.photoRemoved');
  const bubbleStyle = isOwn
    ? [styles.own, { backgroundColor: accent.solid, borderColor: accent.solid }]
    : [styles.incoming, { backgroundColor: card, borderColor: border }];

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {authorName ? (
        <AppText variant="caption" weight="semibold" color="muted">
          {authorName}
        </AppText>
      ) : null}
      {photoId ? <PhotoButton photoId={photoId} style={styles.photo} /> : null}
      {photoUri ? (
        <Image accessible source={{ uri: photoUri }} alt={t('chat.photo')} style={styles.photo} />
      ) : null}
      {text ? (
        <View style={[styles.bubble, bubbleStyle]}>
          <AppText
            selectable
            color={isOwn ? 'onSolid' : 'text'}
            aria-label={isOwn ? t('chat.ownPreview', { text }) : undefined}
          >
            <LinkedText text={text} />
          </AppText>
        </View>
      ) : null}
      {(sentAt ?? status) && (
        <Row gap="xs" style={styles.details}>
          {sentAt && (
            <AppText variant="caption" color="muted" isTabular>
              {formatTime(sentAt)}
            </AppText>
          )}
          {status && (
            <>
              <Icon size={12} {...MESSAGE_STATUS_ICONS[status]} />
              <AppText variant="caption" color={MESSAGE_STATUS_ICONS[status].color}>
                {t(`chat.statuses.${status}`)}
              </AppText>
            </>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    borderWidth: 1,
    borderRadius: 18,
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm,
  },
  own: { borderBottomRightRadius: 6 },
  incoming: { borderBottomLeftRadius: 6 },
  photo: { width: 208, height: 156, borderRadius: RADII.card },
  details: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
});
