import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ForegroundColor, useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ForegroundColor;
  label?: string;
}

export function Spinner({ size, color = 'accent', label }: SpinnerProps): ReactNode {
  const t = useTranslation();
  const { resolveColor } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      size={size}
      color={resolveColor(color)}
      aria-label={label ?? t('common.loading')}
    />
  );
}
