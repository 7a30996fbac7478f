import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Illustration, type IllustrationName } from './artwork/Illustration';
import { Column } from './Stack';

/** At the default text size. */
const MAX_TITLE_WIDTH = 240;

interface EmptyStateProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  message?: string;
}

/** `children` is the button for the next action. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <Illustration name={illustration} />
      <Column gap="sm" align="center" style={styles.texts}>
        <AppText
          role="heading"
          variant="heading"
          align="center"
          style={{ maxWidth: MAX_TITLE_WIDTH * fontScale }}
        >
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxxl },
  texts: { width: '100%', maxWidth: 300 },
});
