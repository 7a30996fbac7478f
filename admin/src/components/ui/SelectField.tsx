import type { ReactNode } from 'react';

import { Field } from './Field';
import { Select } from './Select';

interface SelectFieldProps<Value extends string> {
  label: string;
  hint?: string;
  /** The label of each value. */
  options: Record<string, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  label,
  hint,
  onChange,
  ...selectProps
}: SelectFieldProps<Value>): ReactNode {
  return (
    <Field label={label} hint={hint}>
      {(controlProps) => (
        <Select
          {...controlProps}
          {...selectProps}
          onChange={({ target }) => onChange(target.value as Value)}
        />
      )}
    </Field>
  );
}
