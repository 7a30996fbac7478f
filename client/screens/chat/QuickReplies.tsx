import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@api/types.gen';
import type { ComposedMessage } from '@/components/chat/MessageComposer';
import { Chip, ChipRow } from '@/components/Chip';
import { SPACING } from '@/constants/layout';
import { listQuickReplies } from '@/domain/quick-replies';
import { useTranslation } from '@/hooks/useTranslation';

interface QuickRepliesProps {
  conversation: Conversation;
  /** Reports its own failure. */
  onSend: (message: ComposedMessage) => Promise<void>;
}

/** Each is sent with one tap, for someone who has only pulled over. */
export function QuickReplies({ conversation, onSend }: QuickRepliesProps): ReactNode {
  const t = useTranslation();
  const replies = listQuickReplies({
    role: conversation.viewerRole,
    status: conversation.parcel.status,
    isBookedDriver: conversation.agreedPriceCents !== null,
  });
  return (
    <View style={styles.row}>
      <ChipRow>
        {replies
          .map((reply) => t(`chat.quickReplies.${reply}`))
          .map((body) => (
            <Chip key={body} label={body} onPress={() => onSend({ body }).catch(() => undefined)} />
          ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
