import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

interface DistanceStepperProps {
  label: string;
  hint: string;
  /** In ascending order. `valueKm` need not be one of them. */
  stepsKm: number[];
  valueKm: number;
  onChange: (valueKm: number) => void;
}

export function DistanceStepper({
  label,
  hint,
  stepsKm,
  valueKm,
  onChange,
}: DistanceStepperProps): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  const previousKm = stepsKm.filter((stepKm) => stepKm < valueKm).at(-1) ?? valueKm;
  const nextKm = stepsKm.find((stepKm) => stepKm > valueKm) ?? valueKm;

  function selectDistance(distanceKm: number): void {
    onChange(distanceKm);
    AccessibilityInfo.announceForAccessibility(formatQuantity(distanceKm, 'km'));
  }

  return (
    <Row wrap gap="sm">
      <Column style={styles.texts}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      </Column>
      <Row>
        <IconButton
          icon="minus"
          variant="subtle"
          label={t('search.form.decreaseDistance')}
          disabled={previousKm === valueKm}
          onPress={() => selectDistance(previousKm)}
        />
        <AppText variant="subheading" align="center" isTabular style={styles.value}>
          {formatQuantity(valueKm, 'km')}
        </AppText>
        <IconButton
          icon="plus"
          variant="subtle"
          label={t('search.form.increaseDistance')}
          disabled={nextKm === valueKm}
          onPress={() => selectDistance(nextKm)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexBasis: 112 },
  value: { minWidth: 72 },
});
