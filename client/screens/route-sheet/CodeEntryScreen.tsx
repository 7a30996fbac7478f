import type { ReactNode } from 'react';

export function CodeEntryScreen(): ReactNode {
  return null;
}
