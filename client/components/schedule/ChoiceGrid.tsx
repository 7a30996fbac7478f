import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Row } from '../Stack';
import { ChoiceCell } from './ChoiceCell';

interface ChoiceGridProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Short options, four to a row at the default text size. */
export function ChoiceGrid<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceGridProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceCell
          key={option.label}
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={{ flexGrow: 1, flexBasis: `${21 * fontScale}%` }}
        />
      ))}
    </Row>
  );
}
