import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, RADII } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Row } from '../Stack';
import { useInputBoxStyle } from './Field';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (code: string) => void;
  hasError?: boolean;
  autoComplete?: 'one-time-code' | 'off';
}

/** One box per digit, under a single invisible input so that pasting and autofill work. */
export function CodeInput({
  label,
  length,
  value,
  onChange,
  hasError = false,
  autoComplete = 'off',
}: CodeInputProps): ReactNode {
  const t = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, length - 1);
  return (
    <View>
      <Row gap="sm" justify="center" aria-hidden>
        {Array.from({ length }, (_, index) => (
          <DigitBox
            key={index}
            digit={value[index]}
            isFocused={isFocused && index === cursorIndex}
            hasError={hasError}
          />
        ))}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        inputAccessoryViewButtonLabel={t('common.done')}
        autoComplete={autoComplete}
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

function DigitBox({
  digit,
  ...state
}: {
  digit?: string;
  isFocused: boolean;
  hasError: boolean;
}): ReactNode {
  // Offsets the wider border of the focused box, so that all boxes keep their width.
  const paddingHorizontal = state.isFocused ? 0 : 1;
  return (
    <View style={[useInputBoxStyle(state), styles.box, { paddingHorizontal }]}>
      <AppText variant="pageTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {digit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    maxWidth: 64,
    height: 68,
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
