import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { type ForegroundColor, useTheme } from '@/hooks/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { resolveColor } = useTheme();
  return (
    <Feather
      name={name}
      size={size}
      color={resolveColor(color)}
      aria-hidden
      style={{ flexShrink: 0 }}
    />
  );
}
