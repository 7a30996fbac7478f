import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDebouncedCallback } from 'use-debounce';

import type { Conversation } from '@api/types.gen';
import type { ComposedMessage } from '@/components/chat/MessageComposer';
import { Chip, ChipRow } from '@/components/Chip';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { getNegotiationLabel, NegotiationSheet } from './NegotiationSheet';
import { listQuickReplies } from './quick-replies';
import type { Agreement } from './useAgreement';

/** Taps on one reply that are closer together than this send it once. */
const REPEATED_TAP_INTERVAL_MS = 2000;

interface QuickRepliesProps {
  conversation: Conversation;
  agreement: Agreement;
  /** Reports its own failure. */
  onSend: (message: ComposedMessage) => Promise<void>;
}

/** One tap sends a reply, so a driver at a stop need not type. */
export function QuickReplies({ conversation, agreement, onSend }: QuickRepliesProps): ReactNode {
  const t = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const replies = listQuickReplies({
    role: conversation.viewerRole,
    status: conversation.parcel.status,
    isBookedDriver: conversation.agreedPriceCents !== null,
    hasOffer: agreement.hasOffer,
  });
  const negotiationLabel = getNegotiationLabel(conversation, agreement);
  // The sheet belongs to one offer or booking, so it does not reopen for the next.
  const subjectId = agreement.pendingOffer?.id ?? conversation.parcel.id;
  const [sheetSubjectId, setSheetSubjectId] = useState<string>();

  return (
    <>
      {/* Above an open keyboard, a small phone needs the room for the messages. */}
      {!isKeyboardVisible && (
        <View style={styles.row}>
          <ChipRow>
            {negotiationLabel && (
              <Chip
                icon="repeat"
                label={t(negotiationLabel)}
                onPress={() => setSheetSubjectId(subjectId)}
              />
            )}
            {replies.map((reply) => (
              <ReplyChip key={reply} body={t(`chat.quickReplies.${reply}`)} onSend={onSend} />
            ))}
          </ChipRow>
        </View>
      )}
      {sheetSubjectId === subjectId && (
        <NegotiationSheet
          conversation={conversation}
          agreement={agreement}
          onClose={() => setSheetSubjectId(undefined)}
        />
      )}
    </>
  );
}

function ReplyChip({
  body,
  onSend,
}: { body: string } & Pick<QuickRepliesProps, 'onSend'>): ReactNode {
  const sendReply = useDebouncedCallback(
    () => onSend({ body }).catch(() => undefined),
    REPEATED_TAP_INTERVAL_MS,
    { leading: true, trailing: false },
  );
  return <Chip label={body} onPress={() => sendReply()} />;
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACING.xs, paddingBottom: SPACING.xs },
});
