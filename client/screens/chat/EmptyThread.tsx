import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicUser } from '@api/types.gen';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { SkeletonPulse } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/layout';
import { getUserName } from '@/domain/user-name';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

const SKELETON_BUBBLES = [
  { width: '68%', height: 62, alignSelf: 'flex-start' },
  { width: '52%', height: 40, alignSelf: 'flex-end' },
  { width: '44%', height: 40, alignSelf: 'flex-start' },
  { width: '72%', height: 62, alignSelf: 'flex-end' },
] as const;

interface EmptyThreadProps {
  query: UseInfiniteQueryResult;
  counterpart: PublicUser;
}

/** Replaces the message list while `query` loads, fails or has no message. */
export function EmptyThread({ query, counterpart }: EmptyThreadProps): ReactNode {
  const t = useTranslation();
  const { border } = useTheme();
  if (query.isLoading) {
    return (
      <Column grow justify="flex-end" style={styles.skeleton}>
        <SkeletonPulse>
          {SKELETON_BUBBLES.map((layout) => (
            <View key={layout.width} style={[layout, styles.bubble, { backgroundColor: border }]} />
          ))}
        </SkeletonPulse>
      </Column>
    );
  }
  return (
    <QueryView query={query}>
      {() => (
        <ScreenBody>
          <EmptyState
            illustration="messages"
            title={t('chat.start.title', { name: getUserName(counterpart, t) })}
            message={t('chat.start.message')}
          />
        </ScreenBody>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.lg },
  bubble: { borderRadius: RADII.card },
});
