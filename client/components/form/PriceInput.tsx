import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';

import { parseCents } from '@shared/parse-number';
import { SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { clampNumber } from '@/lib/clamp-number';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { FieldMessage } from './Field';

const STEP_CENTS = 500;
/** A longer amount fits between the two buttons only in a smaller type. */
const MAX_LARGE_AMOUNT_LENGTH = 4;

interface PriceInputProps {
  label: string;
  /** Euros, as typed. */
  value: string;
  onChange: (text: string) => void;
  /** In cents. */
  limits: { minimum: number; maximum: number };
  hint?: string;
  error?: string;
}

/** A large amount that can be typed, or stepped to the next multiple of 5 €. */
export function PriceInput({
  label,
  value,
  onChange,
  limits,
  hint,
  error,
}: PriceInputProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const { accent } = useTheme();
  const stepCount = (parseCents(value).value ?? 0) / STEP_CENTS;
  const variant = value.length > MAX_LARGE_AMOUNT_LENGTH ? 'hero' : 'amount';
  const { fontSize, fontFamily, letterSpacing } = TEXT_VARIANTS[variant];

  function setStepCount(nextStepCount: number): void {
    const cents = clampNumber(nextStepCount * STEP_CENTS, limits.minimum, limits.maximum);
    onChange(String(cents / 100));
    AccessibilityInfo.announceForAccessibility(formatEuros(cents));
  }

  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between" style={styles.row}>
        <IconButton
          icon="minus"
          variant="tinted"
          label={t('common.price.decrease')}
          onPress={() => setStepCount(Math.ceil(stepCount) - 1)}
        />
        <Row gap="xs" style={styles.shrinkable}>
          {/* An input does not size itself to its text, so an invisible copy does. */}
          <View style={styles.shrinkable}>
            <AppText
              variant={variant}
              allowFontScaling={false}
              numberOfLines={1}
              aria-hidden
              style={styles.sizer}
            >
              {value || '0'}
            </AppText>
            <TextInput
              aria-label={label}
              value={value}
              onChangeText={onChange}
              inputMode="decimal"
              returnKeyType="done"
              inputAccessoryViewButtonLabel={t('common.done')}
              selectTextOnFocus
              allowFontScaling={false}
              style={[
                StyleSheet.absoluteFill,
                styles.input,
                { color: accent.text, fontSize, fontFamily, letterSpacing },
              ]}
            />
          </View>
          <AppText variant={variant} allowFontScaling={false} color="accent">
            €
          </AppText>
        </Row>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('common.price.increase')}
          onPress={() => setStepCount(Math.floor(stepCount) + 1)}
        />
      </Row>
      <FieldMessage error={error} hint={hint} align="center" />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 310,
    minHeight: TEXT_VARIANTS.amount.lineHeight,
    alignSelf: 'center',
  },
  shrinkable: { flexShrink: 1 },
  sizer: { opacity: 0, minWidth: 44, paddingHorizontal: SPACING.xs },
  input: { width: '100%', padding: 0, textAlign: 'center' },
});
