import { use } from 'react';

import { FIXED_COLORS, type Palette, PALETTES, type Role, type Tone } from '@/constants/colors';
import { usePreferences } from '@/contexts/PreferencesContext';
import { RoleContext } from '@/contexts/role-context';

/** The names that `AppText` and `Icon` take. `accent` is the current role's colour. */
export type ForegroundColor = Tone | 'text' | 'muted' | 'accent' | 'onSolid';

interface Theme extends Palette {
  isDark: boolean;
  role: Role;
  accent: Palette['tones'][Role];
  resolveColor: (color: ForegroundColor) => string;
}

export function useTheme(): Theme {
  const { colorScheme } = usePreferences();
  const role = use(RoleContext);
  const palette = PALETTES[colorScheme];

  function resolveColor(color: ForegroundColor): string {
    switch (color) {
      case 'text':
      case 'muted':
        return palette[color];
      case 'onSolid':
        return FIXED_COLORS.onSolid;
      case 'accent':
        return palette.tones[role].text;
      default:
        return palette.tones[color].text;
    }
  }

  return {
    ...palette,
    isDark: colorScheme === 'dark',
    role,
    accent: palette.tones[role],
    resolveColor,
  };
}
