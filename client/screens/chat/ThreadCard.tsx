import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Timestamp } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MESSAGE_STATUS_ICONS, type MessageStatus } from '@/components/chat/MessageBubble';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { RADII } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

export interface MessagePreview {
  text: string;
  sentAt: Timestamp;
  status?: MessageStatus;
}

interface ThreadCardProps {
  image: ReactNode;
  name: string;
  subject: string;
  preview: MessagePreview;
  unreadCount: number;
  onPress: () => void;
}

export function ThreadCard({
  image,
  name,
  subject,
  preview,
  unreadCount,
  onPress,
}: ThreadCardProps): ReactNode {
  const t = useTranslation();
  const { formatTime, formatDate } = useFormatters();
  const { accent } = useTheme();
  const { text, sentAt, status } = preview;
  const isUnread = unreadCount > 0;
  const weight = isUnread ? 'semibold' : 'regular';
  return (
    <Card padding="md" onPress={onPress}>
      <Row gap="md">
        {image}
        <Column grow>
          <Row gap="sm" align="baseline">
            <AppText variant="subheading" numberOfLines={2} grow>
              {name}
            </AppText>
            <AppText variant="caption" weight={weight} color={isUnread ? 'accent' : 'muted'}>
              {isToday(parseISO(sentAt)) ? formatTime(sentAt) : formatDate(sentAt, 'short')}
            </AppText>
          </Row>
          <AppText variant="small" weight="medium" color="accent" numberOfLines={1}>
            {subject}
          </AppText>
          <Row gap="xs">
            {status && <Icon size={14} {...MESSAGE_STATUS_ICONS[status]} />}
            <AppText
              variant="small"
              weight={weight}
              color={isUnread ? 'text' : 'muted'}
              numberOfLines={1}
              grow
            >
              {text}
            </AppText>
            {isUnread && (
              <View style={[styles.unreadCount, { backgroundColor: accent.solid }]}>
                <AppText
                  variant="caption"
                  weight="semibold"
                  color="onSolid"
                  align="center"
                  aria-label={t('common.unreadCount', { count: unreadCount })}
                >
                  {unreadCount}
                </AppText>
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unreadCount: { minWidth: 20, borderRadius: RADII.pill, paddingHorizontal: 6, paddingVertical: 2 },
});
