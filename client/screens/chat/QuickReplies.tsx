import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { Conversation } from '@api/types.gen';
import type { ComposedMessage } from '@/components/chat/MessageComposer';
import { Chip, ChipRow } from '@/components/Chip';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { listQuickReplies } from './quick-replies';

interface QuickRepliesProps {
  conversation: Conversation;
  /** Reports its own failure. */
  onSend: (message: ComposedMessage) => Promise<void>;
}

/** One tap sends a reply, so a driver at a stop need not type. */
export function QuickReplies({ conversation, onSend }: QuickRepliesProps): ReactNode {
  const t = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const replies = listQuickReplies({
    role: conversation.viewerRole,
    status: conversation.parcel.status,
    isBookedDriver: conversation.agreedPriceCents !== null,
  });
  // Above an open keyboard, a small phone needs the room for the messages.
  if (isKeyboardVisible) {
    return null;
  }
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
