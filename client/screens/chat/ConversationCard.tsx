import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@api/types.gen';
import { ParcelThumbnail } from '@/components/parcel/ParcelThumbnail';
import { Avatar } from '@/components/user/Avatar';
import { RADII } from '@/constants/layout';
import { RoleContext } from '@/contexts/role-context';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { buildThreadItems } from './thread-items';
import { type MessagePreview, ThreadCard } from './ThreadCard';
import { useQueuedMessages } from './useQueuedMessages';

export function ConversationCard({ conversation }: { conversation: Conversation }): ReactNode {
  const t = useTranslation();
  const { card } = useTheme();
  const navigation = useNavigation();
  const preview = useMessagePreview(conversation);
  const { id, parcel, counterpart, viewerRole, unreadCount } = conversation;
  if (!preview) {
    return null;
  }
  return (
    <RoleContext value={viewerRole}>
      <ThreadCard
        image={
          <View style={styles.image}>
            <ParcelThumbnail photoId={parcel.photoId} preset={parcel.preset} size={54} />
            <View style={[styles.avatar, { backgroundColor: card }]}>
              <Avatar
                user={counterpart}
                tone={viewerRole === 'sender' ? 'driver' : 'sender'}
                size={28}
              />
            </View>
          </View>
        }
        name={getUserName(counterpart, t)}
        subject={parcel.title}
        preview={preview}
        unreadCount={unreadCount}
        onPress={() => navigation.navigate('Chat', { conversationId: id })}
      />
    </RoleContext>
  );
}

function useMessagePreview({
  id,
  lastMessage,
  counterpart,
}: Conversation): MessagePreview | undefined {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const queuedMessages = useQueuedMessages(id);
  const [item] = buildThreadItems(lastMessage ? [lastMessage] : [], queuedMessages, counterpart.id);
  if (!item) {
    return undefined;
  }
  if (item.kind === 'event') {
    const text = t(`chat.events.${item.event}`, { price: formatEuros(item.priceCents) });
    return { text, sentAt: item.sentAt };
  }
  const { sentAt, status } = item;
  const text = item.body || t('chat.photo');
  if (status === 'failed') {
    return { text: `${t('chat.statuses.failed')} · ${text}`, sentAt, status };
  }
  return { text: item.isOwn ? t('chat.ownPreview', { text }) : text, sentAt, status };
}

const styles = StyleSheet.create({
  image: { width: 60, height: 60 },
  avatar: { position: 'absolute', right: -4, bottom: -4, padding: 2, borderRadius: RADII.pill },
});
