import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { SwitchRow } from '@/components/form/SwitchRow';

interface SwitchFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
  label: string;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: SwitchFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}
