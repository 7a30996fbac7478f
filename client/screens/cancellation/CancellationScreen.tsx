import type { ReactNode } from 'react';

export function CancellationScreen(): ReactNode {
  return null;
}
