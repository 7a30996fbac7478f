import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps, TextBoxProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites the text as it is typed, for example to group the digits of a card number. */
  formatText?: (text: string) => string;
}

/** A text input bound to a react-hook-form field. Typing re-renders only this component. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  label,
  isOptional,
  hint,
  ...boxProps
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error?.message}>
      <TextBox
        aria-label={label}
        {...boxProps}
        ref={ref}
        value={value}
        onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
        onBlur={onBlur}
        hasError={error !== undefined}
      />
    </Field>
  );
}
