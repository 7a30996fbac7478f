import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useInputBoxStyle } from './Field';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | undefined;
  placeholder: string;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const boxStyle = useInputBoxStyle({ hasError: fieldProps.error !== undefined });
  const shownText = valueText || placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${shownText}`}
        onPress={onPress}
        style={boxStyle}
      >
        <Icon name={icon} size={18} color="accent" />
        <AppText grow color={valueText ? 'text' : 'muted'} numberOfLines={2}>
          {shownText}
        </AppText>
      </Touchable>
    </Field>
  );
}
