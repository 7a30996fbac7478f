import type { ReactNode } from 'react';

export function CreditsScreen(): ReactNode {
  return null;
}
