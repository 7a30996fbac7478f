import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Field } from '@/components/form/Field';
import { OptionCard } from '@/components/form/OptionCard';
import { Row } from '@/components/Stack';
import type { IconName } from '@/constants/icons';

const MIN_GRID_OPTION_WIDTH = 140;

interface OptionsFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: { value: string; label: string; icon: IconName }[];
  /** Puts short options two to a row, where they fit. */
  isGrid?: boolean;
}

/** A radio group bound to a react-hook-form field. */
export function OptionsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  isGrid,
}: OptionsFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { fontScale } = useWindowDimensions();
  const flexBasis = isGrid ? MIN_GRID_OPTION_WIDTH * Math.max(fontScale, 1) : '100%';
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {options.map(({ value, ...option }) => (
          <OptionCard
            key={value}
            {...option}
            isSelected={field.value === value}
            onPress={() => field.onChange(value)}
            style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}
          />
        ))}
      </Row>
    </Field>
  );
}
