import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Column } from './Stack';

/** What a screen's body starts with: a question or a state, and a sentence about it. */
export function Headline({ title, message }: { title: string; message: string | null }): ReactNode {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {message !== null && <AppText color="muted">{message}</AppText>}
    </Column>
  );
}

/** Starts a section of a form. */
export function SectionHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Column>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="small" color="muted">
        {hint}
      </AppText>
    </Column>
  );
}

/** Starts a group of cards in a list. */
export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <AppText role="heading" variant="label" color="muted" style={styles.group}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: SPACING.xs } });
