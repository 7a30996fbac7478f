import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  const t = useTranslation();
  return (
    <Column style={{ gap: 6 }}>
      <Row wrap justify="space-between" style={{ columnGap: SPACING.sm }}>
        <AppText variant="label">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" color="muted">
            {t('common.optional')}
          </AppText>
        )}
      </Row>
      {children}
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export function FieldMessage({
  error,
  hint,
  align,
}: Pick<FieldProps, 'error' | 'hint'> & { align?: 'center' }): ReactNode {
  useAnnouncement(error);
  const message = error ?? hint;
  return message ? (
    <AppText variant="small" color={error ? 'error' : 'muted'} align={align}>
      {message}
    </AppText>
  ) : null;
}

/** The bordered box of an input. Its padding shrinks as its border widens, so the content does not move. */
export function useInputBoxStyle({
  isFocused,
  hasError,
}: {
  isFocused?: boolean;
  hasError: boolean;
}): ViewStyle {
  const { card, inputBorder, accent, tones } = useTheme();
  const borderWidth = isFocused ? 2 : 1;
  const validBorderColor = isFocused ? accent.text : inputBorder;
  return {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.input,
    borderWidth,
    borderColor: hasError ? tones.error.text : validBorderColor,
    paddingHorizontal: SPACING.md + 1 - borderWidth,
    paddingVertical: 2 - borderWidth,
    backgroundColor: card,
  };
}
