import type { ReactNode } from 'react';
import { type FieldPathByValue, useController } from 'react-hook-form';

import { SwitchRow } from '@/components/form/SwitchRow';
import type { TypedValues, WizardForm } from './parcel-form';

interface SwitchFieldProps {
  control: WizardForm['control'];
  name: FieldPathByValue<TypedValues, boolean>;
  label: string;
}

export function SwitchField({ control, name, label }: SwitchFieldProps): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}
