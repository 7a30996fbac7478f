import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The system's switch in the role's colour. `label` is read by screen readers. */
export function Toggle({ label, value, onChange }: ToggleProps): ReactNode {
  const { accent, inputBorder } = useTheme();
  return (
    <Switch
      // The native Switch ignores `aria-label`.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: inputBorder, true: accent.solid }}
      thumbColor={FIXED_COLORS.onSolid}
      ios_backgroundColor={inputBorder}
    />
  );
}

export function SwitchRow({ hint, ...toggleProps }: ToggleProps & { hint?: string }): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Column grow>
        <AppText weight="medium">{toggleProps.label}</AppText>
        {hint ? (
          <AppText variant="small" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <Toggle {...toggleProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: SIZES.input, paddingVertical: SPACING.sm } });
