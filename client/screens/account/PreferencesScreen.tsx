import type { ReactNode } from 'react';

export function PreferencesScreen(): ReactNode {
  return null;
}
