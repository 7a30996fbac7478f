import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SIZES, SPACING } from '@/constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useInputBoxStyle } from './Field';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  unit?: string;
}

/** A bare input. Forms use `TextField`, which adds the label and the error. */
export function TextBox({
  icon,
  unit,
  hasError = false,
  onBlur,
  ...inputProps
}: TextBoxProps & { hasError?: boolean }): ReactNode {
  const t = useTranslation();
  const { text, muted, accent } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={useInputBoxStyle({ isFocused, hasError })}>
      {icon && <Icon name={icon} size={18} color="muted" />}
      <TextInput
        placeholderTextColor={muted}
        cursorColor={accent.text}
        // The button above an iOS number pad is otherwise in English.
        inputAccessoryViewButtonLabel={t(
          inputProps.returnKeyType === 'next' ? 'common.continue' : 'common.done',
        )}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: text }]}
      />
      {unit ? (
        <AppText variant="small" color="muted">
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    fontFamily: FONT_FAMILIES.regular,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
