import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Timestamp } from '@api/types.gen';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../AppText';

/** Follows new messages from near the end, and otherwise keeps what the user is reading still. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps<Item> {
  ref?: Ref<FlatList<Item>>;
  /** Newest first. */
  messages: Item[];
  renderMessage: (message: Item) => ReactNode;
  onLoadOlder: () => void;
  /** Reports whether the list is near enough to its end to show a new message. */
  onFollowChange?: (isFollowing: boolean) => void;
  /** Shown above the oldest message. */
  header?: ReactNode;
}

/** A thread with day separators, which opens at its newest message. */
export function MessageList<Item extends { id: string; sentAt: Timestamp }>({
  ref,
  messages,
  renderMessage,
  onLoadOlder,
  onFollowChange,
  header,
}: MessageListProps<Item>): ReactNode {
  const { formatRelativeDay } = useFormatters();

  function isFirstOfDay({ sentAt }: Item, index: number): boolean {
    const olderMessage = messages[index + 1];
    return !olderMessage || !isSameDay(parseISO(olderMessage.sentAt), parseISO(sentAt));
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          {isFirstOfDay(item, index) && (
            <AppText
              role="heading"
              variant="caption"
              weight="semibold"
              color="muted"
              align="center"
              style={styles.day}
            >
              {formatRelativeDay(item.sentAt)}
            </AppText>
          )}
          {renderMessage(item)}
        </View>
      )}
      onScroll={({ nativeEvent }) =>
        onFollowChange?.(nativeEvent.contentOffset.y <= SCROLL_ANCHOR.autoscrollToTopThreshold)
      }
      initialNumToRender={20}
      onEndReached={() => onLoadOlder()}
      ListFooterComponent={<View>{header}</View>}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { paddingTop: SPACING.xs },
  day: { paddingVertical: SPACING.sm },
});
