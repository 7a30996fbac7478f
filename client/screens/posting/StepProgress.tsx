import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PostingStep } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { describeStepPosition, STEPS } from './steps';

export function StepProgress({ step }: { step: PostingStep }): ReactNode {
  const t = useTranslation();
  const { accent, border } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Column accessible gap="sm" style={styles.container}>
      <Row gap="md" justify="space-between">
        <AppText variant="caption" weight="semibold" color="accent">
          {t(`posting.steps.${step}`)}
        </AppText>
        <AppText variant="caption" weight="semibold" color="accent">
          {describeStepPosition(step, t)}
        </AppText>
      </Row>
      <Row gap="xs">
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.segment, { backgroundColor: index <= stepIndex ? accent.text : border }]}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
});
